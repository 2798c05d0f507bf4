import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { selectBookings, toBooking, type BookingViewRow } from '../bookings/booking-view';
import type { Db } from '../db/tables';
import { selectWorkerSummary } from '../workers/worker-summary';

/** Twice the maximum headcount. Cancelled bookings sort last, so only they can be truncated. */
const MAX_ROSTER_ROWS = 100;

export function toRosterEntry(row: BookingViewRow & { worker: WorkerSummary }): RosterEntry {
  return { ...toBooking(row), worker: row.worker };
}

export async function listRoster(db: Db, shiftId: string): Promise<RosterEntry[]> {
  const rows = await selectBookings(db)
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select(selectWorkerSummary('bookings.userId'))
    .where('bookings.shiftId', '=', shiftId)
    .orderBy('bookings.cancelledAt', (order) => order.desc().nullsFirst())
    .orderBy('users.name')
    .orderBy('bookings.id')
    .limit(MAX_ROSTER_ROWS)
    .execute();
  return rows.map(toRosterEntry);
}
