import { sumCents } from '@relevo/domain/pay';
import { OUTCOME_STATUSES } from '@relevo/domain/payouts';
import { array, assert, asyncProperty, constantFrom, integer, nat, record } from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/payout-test';
import {
  addApprovedBooking,
  addCorrection,
  installPayoutProvider,
  postOutcome,
  runNextSendSweep,
} from '../support/payouts';
import type { Person } from '../support/seed';
import type { World } from '../support/world';

const CENTS_PER_MINUTE = 30;
const ACTIONS = ['approve', 'correct', 'queue', 'send', 'export', 'outcome', 'retry'] as const;

interface Step {
  action: (typeof ACTIONS)[number];
  minutes: number;
  payoutIndex: number;
  status: string;
  providerReply: 'paid' | 'sent' | 'error';
}

const stepArbitrary = record<Step>({
  action: constantFrom(...ACTIONS),
  minutes: integer({ min: -450, max: 450 }),
  payoutIndex: nat(2),
  status: constantFrom(...OUTCOME_STATUSES),
  providerReply: constantFrom('paid', 'sent', 'error'),
});

/** Steps in one round run concurrently. */
const roundsArbitrary = array(array(stepArbitrary, { minLength: 2, maxLength: 4 }), {
  minLength: 8,
  maxLength: 12,
});

async function createScenario(world: World, ops: Person) {
  const provider = installPayoutProvider(world);
  const worker = await world.addWorker();
  const firstBooking = await addApprovedBooking(world, worker);
  let bookingCount = 1;

  async function approveBooking(minutes: number) {
    bookingCount += 1;
    const shift = await world.addShift({ inHours: -24 * bookingCount });
    const booking = await world.addBooking(worker, shift, { status: 'submitted' });
    return ops.post(`/ops/timesheets/${booking.id}/approve`, { minutes, rating: 5, reason: 'Left early' });
  }

  /** Returns the HTTP response, if the step makes a request. */
  async function runStep({ action, minutes, payoutIndex, status, providerReply }: Step) {
    const payout = (await worker.get('/earnings')).body.payouts.items[payoutIndex];
    switch (action) {
      case 'approve':
        return approveBooking(Math.abs(minutes));
      case 'correct':
        return addCorrection(world, firstBooking, minutes);
      case 'queue':
        return ops.post('/ops/payouts');
      case 'send':
        provider.reply = providerReply;
        return runNextSendSweep(world);
      case 'export':
        return ops.post('/ops/payout-batches');
      case 'outcome':
        return payout && postOutcome(ops, payout.id, status);
      case 'retry':
        return payout && ops.post(`/ops/payouts/${payout.id}/retry`);
    }
  }

  return { worker, initialCents: firstBooking.payCents!, runStep };
}

function getAddedCents({ action, minutes }: Step) {
  if (action === 'approve') return Math.abs(minutes) * CENTS_PER_MINUTE;
  return action === 'correct' ? minutes * CENTS_PER_MINUTE : 0;
}

async function expectBalancedEarnings(worker: Person, expectedCents: number) {
  const { body: earnings } = await worker.get('/earnings');
  let expectedPaidCents = 0;
  for (const { id } of earnings.payouts.items) {
    const { body: payout } = await worker.get(`/payouts/${id}`);
    expect(payout.amountCents).toBe(sumCents(payout.lines));
    if (payout.status === 'paid') expectedPaidCents += payout.amountCents;
  }
  expect(earnings.paidCents).toBe(expectedPaidCents);
  expect(earnings.approvedCents).toBe(expectedCents - expectedPaidCents);
}

test('every approved cent is in exactly one of approved and paid', async ({ world, ops }) => {
  const property = asyncProperty(roundsArbitrary, async (rounds) => {
    const { worker, initialCents, runStep } = await createScenario(world, ops);
    let expectedCents = initialCents;
    for (const steps of rounds) {
      const responses = await Promise.all(steps.map(runStep));
      expect(responses.filter((response) => response?.status >= 500)).toEqual([]);
      for (const step of steps) expectedCents += getAddedCents(step);
      await expectBalancedEarnings(worker, expectedCents);
    }
  });
  await assert(property, { seed: 4, numRuns: 12 });
});
