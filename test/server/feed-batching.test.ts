import { createFeedCriteria } from '@relevo/domain/visibility';
import { readFeedPageJson } from '@relevo/server/feed/feed-page';
import { expect } from 'vitest';
import { test } from '../support/server-test';

test('each page in one batch matches its own criteria', async ({ world }) => {
  const cleanerShift = await world.addShift({ roleId: 'cleaner' });
  const serverShift = await world.addShift({ roleId: 'server' });
  const roleIds = ['server', 'bartender', 'cleaner'] as const;
  const workers = await Promise.all(roleIds.map((roleId) => world.addWorker({ roles: [roleId] })));

  const pageJsons = await Promise.all(
    workers.map(({ user }) => readFeedPageJson(world.ctx, createFeedCriteria(user, {}), { limit: 20 })),
  );

  expect(pageJsons.map((pageJson) => JSON.parse(pageJson).items)).toMatchObject([
    [{ id: serverShift.id }],
    [],
    [{ id: cleanerShift.id }],
  ]);
});
