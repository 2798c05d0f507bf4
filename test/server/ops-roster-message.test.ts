import { MINUTE_MS } from '@relevo/domain/time';
import { expect } from 'vitest';
import { seedBookedShift } from '../support/booked-shift';
import { listNoticeRows } from '../support/notices';
import { test } from '../support/server-test';

const MESSAGE = { message: 'Use the north gate.' };

test('a message skips workers who cancelled', async ({ world }) => {
  const { ops, worker, shift, shiftPath } = await seedBookedShift(world);
  await world.addBooking(await world.addWorker(), shift, { status: 'cancelled' });
  await ops.post(`${shiftPath}/message`, MESSAGE);
  expect(await listNoticeRows(world, 'shift_message')).toMatchObject([
    { userId: worker.id, values: MESSAGE },
  ]);
});

test('a repeated message reaches only the workers who booked since', async ({ world }) => {
  const { ops, worker, shift, shiftPath } = await seedBookedShift(world);
  await ops.post(`${shiftPath}/message`, MESSAGE);
  world.clock.advance(MINUTE_MS);
  const laterWorker = await world.addWorker();
  await world.addBooking(laterWorker, shift);
  await ops.post(`${shiftPath}/message`, MESSAGE);
  expect(await listNoticeRows(world, 'shift_message')).toMatchObject([
    { userId: worker.id },
    { userId: laterWorker.id },
  ]);
});
