import { MINUTE_MS } from '@relevo/domain/time';
import { lockWorkers } from '@relevo/server/bookings/locks';
import { transact } from '@relevo/server/db/transaction';
import { insertPayLine } from '@relevo/server/payouts/pay-lines';
import type { PayoutOrder, PayoutResult } from '@relevo/server/providers';
import { readSuccessBody } from './api-client';
import type { Person } from './seed';
import type { World } from './world';

export const UNPAYABLE_EMAIL = 'no-account@example.com';
export const UNPAYABLE_REASON = { en: 'No account uses this e-mail.', es: 'Ninguna cuenta usa este correo.' };

/** Pays each key once, and fails for UNPAYABLE_EMAIL. */
export class FakePayoutProvider {
  calls: PayoutOrder[] = [];
  transfersByKey = new Map<string, PayoutOrder>();
  /** The reply after a transfer is accepted. `error` throws, which leaves the outcome unknown. */
  reply: 'paid' | 'sent' | 'error' = 'paid';

  async pay(order: PayoutOrder): Promise<PayoutResult> {
    this.calls.push(order);
    if (order.email === UNPAYABLE_EMAIL) return { status: 'failed', failureReason: UNPAYABLE_REASON };
    this.transfersByKey.set(order.key, order);
    if (this.reply === 'error') throw new Error('Connection reset after the transfer was accepted');
    return { status: this.reply, providerRef: `TR-${order.key.slice(0, 8).toUpperCase()}` };
  }
}

export function installPayoutProvider(world: World) {
  const provider = new FakePayoutProvider();
  world.ctx.payouts = provider;
  return provider;
}

/** Advances the clock to the next scheduled run of `send-payouts`, and runs it. */
export function runNextSendSweep(world: World) {
  world.clock.advance(MINUTE_MS);
  return world.sweep('send-payouts');
}

/** 135.00 by default. Each of one worker's bookings needs a different `daysAgo`. */
export async function addApprovedBooking(
  world: World,
  worker: Person,
  daysAgo = 1,
  shiftColumns: Parameters<World['addShift']>[0] = {},
) {
  const shift = await world.addShift({ inHours: -24 * daysAgo, ...shiftColumns });
  return world.addBooking(worker, shift, { status: 'approved' });
}

/** Returns the id of a queued payout for one new approved booking. */
export async function addQueuedPayout(
  world: World,
  ops: Person,
  worker: Person,
  daysAgo = 1,
): Promise<string> {
  const booking = await addApprovedBooking(world, worker, daysAgo);
  const { items } = await readSuccessBody(ops.post('/ops/payouts', { bookingIds: [booking.id] }));
  return items[0].id;
}

/** Adds a correction at the default rate of 30 cents a minute. */
export function addCorrection(world: World, booking: { id: string; userId: string }, minutes: number) {
  const { id: bookingId, userId } = booking;
  return transact(world.ctx, async (tx) => {
    await lockWorkers(tx, [userId]);
    await insertPayLine(tx, { userId, bookingId, kind: 'correction', minutes, amountCents: minutes * 30 });
  });
}

export function postOutcome(ops: Person, payoutId: string, status: string, fields: object = {}) {
  return ops.post(`/ops/payouts/${payoutId}/outcome`, { status, ...fields });
}
