import fc from 'fast-check';
import { expect } from 'vitest';
import { findInvariantViolations } from '../support/booking-assertions';
import type { Person } from '../support/seed';
import { test } from '../support/server-test';
import type { World } from '../support/world';

const WORKER_COUNT = 5;
/** Two overlapping pairs: one in the alert and penalty period, one in the automatic booking period. */
const SHIFT_OPTIONS = [
  { inHours: 12, headcount: 1 },
  { inHours: 16, headcount: 2 },
  { inHours: 96, headcount: 1 },
  { inHours: 100, headcount: 2 },
];

const stepArbitrary = fc.record({
  action: fc.constantFrom('book', 'book', 'cancel', 'cancel', 'join', 'join', 'leave', 'sweep'),
  workerIndex: fc.nat(WORKER_COUNT - 1),
  shiftIndex: fc.nat(SHIFT_OPTIONS.length - 1),
});
/** Batches run one after another. The steps of a batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 8, maxLength: 20 }), {
  minLength: 4,
  maxLength: 8,
});

/** Returns the response, or undefined if the step sent no request. */
async function runStep(world: World, action: string, worker: Person, shiftId: string) {
  if (action === 'book') return worker.post(`/shifts/${shiftId}/book`);
  if (action === 'join') return worker.post(`/shifts/${shiftId}/waitlist`);
  if (action === 'leave') return worker.delete(`/shifts/${shiftId}/waitlist`);
  if (action === 'cancel') {
    const { body } = await worker.get('/bookings');
    const booking = body.items.find((item: { shiftId: string }) => item.shiftId === shiftId);
    return booking ? worker.post(`/bookings/${booking.id}/cancel`) : undefined;
  }
  await world.sweep('offer-spots');
  return undefined;
}

test('random concurrent book, cancel and waitlist steps preserve the booking invariants', async ({
  world,
}) => {
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const workers = await world.addWorkers(WORKER_COUNT);
    const shifts = await Promise.all(SHIFT_OPTIONS.map((options) => world.addShift(options)));

    for (const steps of batches) {
      const responses = await Promise.all(
        steps.map(({ action, workerIndex, shiftIndex }) =>
          runStep(world, action, workers[workerIndex], shifts[shiftIndex].id),
        ),
      );
      expect(responses.filter((response) => response && ![200, 409].includes(response.status))).toEqual([]);
      expect(await findInvariantViolations(world.db)).toEqual([]);
    }
  });

  // Concurrent runs are not reproducible step for step, so shrinking would not converge.
  await fc.assert(property, { seed: 20270111, numRuns: 20, endOnFailure: true });

  // Guards against a generator that never reaches the waitlist's two outcomes.
  const notices = await world.db.selectFrom('notices').select('kind').distinct().execute();
  expect(notices).toEqual(
    expect.arrayContaining([{ kind: 'waitlist_booked' }, { kind: 'waitlist_spot_open' }]),
  );
});
