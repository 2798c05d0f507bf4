import { findOutcomeError, type PayoutState } from '@relevo/domain/payouts';
import { expect, test } from 'vitest';

const EXPORTED_PAYOUT: PayoutState = {
  userId: 'worker',
  status: 'queued',
  attemptId: 'attempt',
  channel: 'manual',
  recordedBy: null,
};
const PROVIDER_PAYOUT: PayoutState = { ...EXPORTED_PAYOUT, channel: 'provider' };

test.each([
  ['queued', 'sent'],
  ['queued', 'paid'],
  ['queued', 'failed'],
  ['sent', 'paid'],
  ['sent', 'failed'],
] as const)('a %s payout may be recorded as %s', (currentStatus, status) => {
  const payout = { ...EXPORTED_PAYOUT, status: currentStatus };
  expect(findOutcomeError(payout, { status, actorId: 'ops' }, false)).toBeNull();
});

test.each([
  ['sent', 'sent'],
  ['paid', 'sent'],
  ['paid', 'failed'],
  ['failed', 'sent'],
  ['failed', 'paid'],
] as const)('a %s payout may not be recorded as %s', (currentStatus, status) => {
  const payout = { ...EXPORTED_PAYOUT, status: currentStatus };
  expect(findOutcomeError(payout, { status, actorId: 'ops' }, false)?.code).toBe('already_recorded');
});

test('nobody may record their own payout as failed', () => {
  expect(findOutcomeError(EXPORTED_PAYOUT, { status: 'failed', actorId: 'worker' }, false)?.code).toBe(
    'own_case',
  );
});

test("operations may fail a provider's attempt after the provider is removed", () => {
  expect(findOutcomeError(PROVIDER_PAYOUT, { status: 'failed', actorId: 'ops' }, false)).toBeNull();
});
