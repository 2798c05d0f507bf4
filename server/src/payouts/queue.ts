import { randomUUID } from 'node:crypto';
import type { PayoutTotal } from '@relevo/domain/api/ops-payouts';
import { sumCents } from '@relevo/domain/pay';
import { createNotApprovedError } from '@relevo/domain/payouts';
import { sql } from 'kysely';
import { lockWorkers } from '../bookings/locks';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { transact, type Tx } from '../db/transaction';
import { signalPayoutChanges } from './signals';

const WORKERS_PER_TRANSACTION = 500;

interface CreatedPayout {
  userId: string;
  amountCents: number;
}

interface RunTotal extends PayoutTotal {
  runId: string;
}

/**
 * Creates one payout per worker from their unbatched lines. Lines that sum to zero or less stay unbatched and
 * join the worker's next payout.
 */
async function insertPayouts(
  tx: Tx,
  runId: string,
  userIds: string[],
  bookingIds?: string[],
): Promise<CreatedPayout[]> {
  // A concurrent run waits here, and its next statement no longer sees these lines as unbatched.
  await lockWorkers(tx, userIds);

  // A correction to an already batched shift joins the next payout, whichever bookings were selected.
  const isSelected = bookingIds
    ? sql`booking_id = any(${bookingIds}) or exists (
        select from pay_lines batched
        where batched.booking_id = pay_lines.booking_id and batched.payout_id is not null
      )`
    : sql`true`;
  const { rows: payouts } = await sql<CreatedPayout>`
    with balances as (
      select gen_random_uuid() payout_id, user_id, sum(amount_cents) amount_cents, array_agg(id) line_ids
      from pay_lines
      where user_id = any(${userIds}) and payout_id is null and (${isSelected})
      group by user_id having sum(amount_cents) > 0
    ), batched_lines as (
      update pay_lines set payout_id = balances.payout_id
      from balances where pay_lines.id = any(balances.line_ids)
    )
    insert into payouts (id, user_id, run_id, amount_cents, created_at)
    select payout_id, user_id, ${runId}, amount_cents, ${tx.now} from balances
    returning user_id, amount_cents`.execute(tx.db);

  signalPayoutChanges(tx, payouts);
  if (payouts.length > 0) tx.wake('send-payouts');
  return payouts;
}

async function listUnbatchedUserIds(db: Db, maxCount: number, afterUserId?: string): Promise<string[]> {
  let query = db
    .selectFrom('payLines')
    .select('userId')
    .distinct()
    .where('payoutId', 'is', null)
    .orderBy('userId')
    .limit(Math.min(maxCount, WORKERS_PER_TRANSACTION));
  if (afterUserId) query = query.where('userId', '>', afterUserId);
  const rows = await query.execute();
  return rows.map(({ userId }) => userId);
}

export async function queueAllPayouts(ctx: Context, maxPayoutCount = Infinity): Promise<RunTotal> {
  const run = { runId: randomUUID(), payoutCount: 0, amountCents: 0 };
  let userIds = await listUnbatchedUserIds(ctx.db, maxPayoutCount);
  while (userIds.length > 0) {
    const payouts = await transact(ctx, (tx) => insertPayouts(tx, run.runId, userIds));
    run.payoutCount += payouts.length;
    run.amountCents += sumCents(payouts);
    userIds = await listUnbatchedUserIds(ctx.db, maxPayoutCount - run.payoutCount, userIds.at(-1));
  }
  return run;
}

export async function queueBookingPayouts(ctx: Context, bookingIds: string[]): Promise<RunTotal> {
  const approvedBookings = await ctx.db
    .selectFrom('bookings')
    .select('userId')
    .where('id', '=', sql<string>`any(${bookingIds})`)
    .where('status', '=', 'approved')
    .execute();
  if (approvedBookings.length < new Set(bookingIds).size) throw createNotApprovedError();

  const runId = randomUUID();
  const userIds = approvedBookings.map(({ userId }) => userId);
  const payouts = await transact(ctx, (tx) => insertPayouts(tx, runId, userIds, bookingIds));
  return { runId, payoutCount: payouts.length, amountCents: sumCents(payouts) };
}
