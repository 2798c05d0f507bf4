import { isEventLoopBusy } from '@relevo/server/jobs/event-loop-load';
import { expect, test } from 'vitest';

test('a blocked event loop is busy', async () => {
  const isBusy = isEventLoopBusy();
  const endMs = performance.now() + 50;
  while (performance.now() < endMs);

  expect(await isBusy).toBe(true);
});

test('an idle event loop is not busy', async () => {
  await expect.poll(isEventLoopBusy).toBe(false);
});
