import { expect } from 'vitest';
import { createApiClient } from '../support/api-client';
import { test } from './support/deployment-test';

test('sign-in reports that SMTP is down, and an immediate retry works once it is up', async ({
  deployment,
}) => {
  const requestCode = () =>
    createApiClient(deployment.url).post('/auth/otp/request', { contact: 'ana@example.com' });

  deployment.smtpProxy.startOutage('refusing');
  expect(await requestCode()).toMatchObject({ status: 502, body: { code: 'delivery_failed' } });

  deployment.smtpProxy.endOutage();
  expect(await requestCode()).toMatchObject({ status: 200 });
  expect(deployment.listMail('ana@example.com')).toHaveLength(1);
});

test('a booking made while SMTP is down is confirmed by mail later', async ({ world, deployment }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift();
  deployment.smtpProxy.startOutage('refusing');
  await createApiClient(deployment.url, worker.token).post(`/shifts/${shift.id}/book`);
  await expect.poll(() => deployment.logLines.join()).toContain('notice delivery will be retried');

  deployment.smtpProxy.endOutage();
  // Skips the one-minute retry delay, because the production entry uses the system clock.
  await world.db.updateTable('noticeDeliveries').set({ dueAt: world.clock.now() }).execute();
  world.ctx.wake('deliver-notices');

  await expect
    .poll(() => deployment.listMail(worker.user.authId))
    .toMatchObject([{ body: expect.stringContaining(shift.site.name) }]);
});
