import { DAY_MS, shifted } from '@relevo/domain/time';
import type { Tx } from '@relevo/server/db/transaction';
import { recordHistory } from '@relevo/server/history/record';
import { feedColumns } from '@relevo/server/shifts/feed-columns';
import { sql } from 'kysely';
import { findUserId } from './accounts';
import { DISPATCHER_CONTACT } from './people';
import type { ShiftPlan } from './shift-plans';
import { CHECK_IN_SITE } from './site-catalog';
import { getSiteId } from './sites';

const POSTING_LEAD_MS = 10 * DAY_MS;

async function insertSiteShifts(tx: Tx, siteId: string, plans: ShiftPlan[]): Promise<void> {
  // Operations may have moved or archived the site since it was inserted.
  const site = await tx.db.selectFrom('sites').selectAll().where('id', '=', siteId).executeTakeFirstOrThrow();
  if (site.archivedAt) return;

  const postedBy = await findUserId(tx.db, DISPATCHER_CONTACT);
  const rows = plans.map((plan) => {
    const postedAt = shifted(plan.startAt, -POSTING_LEAD_MS);
    return {
      ...plan,
      ...feedColumns(site, plan),
      postedBy,
      createdAt: postedAt < tx.now ? postedAt : tx.now,
    };
  });
  const insertedShifts = await tx.db
    .insertInto('shifts')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .execute();
  for (const shift of insertedShifts) {
    await recordHistory(
      { ...tx, now: shift.createdAt },
      { action: 'shift_posted', details: {}, actorId: postedBy, shiftId: shift.id },
    );
    tx.signals.shift('posted', shift);
  }
}

/** Leaves an existing shift as it is, so edits and cancellations made in the app persist. */
export async function insertMissingShifts(tx: Tx, plans: ShiftPlan[]): Promise<void> {
  for (const siteId of new Set(plans.map((plan) => plan.siteId))) {
    const sitePlans = plans.filter((plan) => plan.siteId === siteId);
    await insertSiteShifts(tx, siteId, sitePlans);
  }
}

/** Deletes the sample shifts without a booking that have ended or belong to the check-in login. */
export async function deleteUnusedShifts({ db, now }: Tx): Promise<void> {
  const dispatcherId = await findUserId(db, DISPATCHER_CONTACT);
  await sql`
    with deleted_shifts as (
      delete from shifts
      where posted_by = ${dispatcherId} and (end_at < ${now} or site_id = ${getSiteId(CHECK_IN_SITE)})
        and not exists (select from bookings where shift_id = shifts.id)
      returning id
    ), deleted_waitlist_entries as (
      delete from waitlist_entries where shift_id in (select id from deleted_shifts)
    )
    delete from history where shift_id in (select id from deleted_shifts)`.execute(db);
}
