import { randomUUID } from 'node:crypto';
import { STARTING_RELIABILITY } from '@relevo/domain/reputation';
import { siteDate } from '@relevo/domain/site-time';
import { HOUR_MS, MINUTE_MS, shifted } from '@relevo/domain/time';
import { bookShift } from '@relevo/server/bookings/book-shift';
import type { Context } from '@relevo/server/context';
import type { Db } from '@relevo/server/db/tables';
import { transact, type Tx } from '@relevo/server/db/transaction';
import { sql } from 'kysely';
import { findUserId } from './accounts';
import { CHECK_IN_WORKER } from './people';
import { replayEvent } from './replay';
import { planShift, type ShiftPlan } from './shift-plans';
import { deleteUnusedShifts, insertMissingShifts } from './shifts';
import { CHECK_IN_SITE } from './site-catalog';
import { insertSiteIfMissing } from './sites';

const ROLE_ID = 'picker_packer';
const START_INTERVAL_MS = 5 * MINUTE_MS;

/** Starts in 10 to 15 minutes, so check-in is already open. 450 paid minutes at 20.00/h. */
function planCheckInShift(now: Date): ShiftPlan {
  const startAt = shifted(now, 15 * MINUTE_MS - (now.getTime() % START_INTERVAL_MS));
  const date = siteDate(startAt, CHECK_IN_SITE.timeZone);
  const plan = planShift({ series: 'check-in', site: CHECK_IN_SITE, roleId: ROLE_ID, date, headcount: 1 });
  return { ...plan, id: randomUUID(), startAt, endAt: shifted(startAt, 8 * HOUR_MS), rateCents: 2000 };
}

/** Foreign keys are checked at the end of a statement, so the order of the deletes is irrelevant. */
async function deleteWorkHistory(db: Db, userId: string): Promise<void> {
  await sql`
    with deleted_bookings as (delete from bookings where user_id = ${userId} returning id, shift_id, status),
      deleted_history as (delete from history where booking_id in (select id from deleted_bookings) or worker_id = ${userId}),
      deleted_reviews as (delete from reviews where user_id = ${userId}),
      deleted_ledger as (delete from reliability_ledger where user_id = ${userId}),
      deleted_notices as (delete from notices where user_id = ${userId}),
      deleted_pay_lines as (delete from pay_lines where user_id = ${userId}),
      deleted_payouts as (delete from payouts where user_id = ${userId} returning id),
      deleted_attempts as (delete from payout_attempts where payout_id in (select id from deleted_payouts))
    update shifts
    set booked_count = booked_count - 1, status = case status when 'full' then 'open' else status end
    where id in (select shift_id from deleted_bookings where status <> 'cancelled')`.execute(db);
}

async function restoreEligibility({ db, now }: Tx, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({
      reliability: STARTING_RELIABILITY,
      tier: 'new',
      ratingSum: 0,
      ratingCount: 0,
      completedCount: 0,
      deletionRequestedAt: null,
    })
    .where('id', '=', userId)
    .execute();
  await db
    .updateTable('verifications')
    .set({ status: 'approved', reason: null, updatedAt: now })
    .where('userId', '=', userId)
    .where('roleId', '=', ROLE_ID)
    .execute();
}

/** Leaves the check-in login with no earnings and one booking that can be checked in to now. */
export async function resetCheckInLogin(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const userId = await findUserId(ctx.db, CHECK_IN_WORKER.contact);
  const shift = planCheckInShift(now);
  await transact(ctx, async (tx) => {
    await deleteWorkHistory(tx.db, userId);
    await restoreEligibility(tx, userId);
    await deleteUnusedShifts(tx);
    await insertSiteIfMissing(tx.db, CHECK_IN_SITE);
    await insertMissingShifts(tx, [shift]);
  });
  await replayEvent(ctx, {
    occursAt: now,
    run: (replayCtx) => bookShift(replayCtx, { userId, shiftId: shift.id, source: 'worker' }),
  });
}
