import type { Shift } from '@relevo/domain/api/shift';
import type { NoticeEvent } from '@relevo/domain/notice-events';
import type { Tier } from '@relevo/domain/reputation';
import type { Pool } from 'pg';
import { createBatchLoader } from '../db/batch-loader';
import { prepared } from '../db/prepared';

type BookingNotice = NoticeEvent<'booked' | 'waitlist_booked'>;

/** The SQL type `booking_write`. */
export interface BookingWrite {
  booking_id: string;
  user_id: string;
  shift_id: string;
  booked_at: Date;
  expected_tier: Tier;
  expected_terms: string;
  requires_waitlist_entry: boolean;
  notice_kind: BookingNotice['kind'];
  notice_values: BookingNotice['values'];
}

interface BookedResult extends Pick<Shift, 'status' | 'bookedCount' | 'headcount' | 'version'> {
  outcome: 'booked';
  /** Workers whose waitlist position changed. Null if the booking worker was not on the waitlist. */
  waitlistUserIds: string[] | null;
}

type WriteResult = BookedResult | { outcome: 'full' | 'not_waitlisted' | 'stale' | 'locked' };

/** Parameter: a JSON array of `BookingWrite`. The function is defined in the booking-batches migration. */
export const CREATE_BOOKINGS_SQL = `
  select outcome, shift_status "status", shift_booked_count "bookedCount", shift_headcount "headcount",
    shift_version "version", waitlist_user_ids "waitlistUserIds"
  from create_bookings(array(select json_populate_recordset(null::booking_write, $1)))`;

const callCreateBookings = prepared<[string], WriteResult>('create-bookings', CREATE_BOOKINGS_SQL);

function commitWrites(pool: Pool, writes: BookingWrite[]): Promise<WriteResult[]> {
  return callCreateBookings(pool, JSON.stringify(writes));
}

// A second batch executes while the first waits for its commit to reach the disk.
const commitInBatch = createBatchLoader(commitWrites, { concurrency: 2 });
const commitInShiftBatch = createBatchLoader(commitWrites, { getQueueId: (write) => write.shift_id });

/**
 * Concurrent writes share one transaction, which waits only for a lock that all of them need. A write that it skips
 * is sent again with the others for its shift, and then, if its worker is locked, by itself.
 */
export async function commitBookingWrite(pool: Pool, write: BookingWrite): Promise<WriteResult> {
  const batchResult = await commitInBatch(pool, write);
  if (batchResult.outcome !== 'locked') return batchResult;
  const shiftBatchResult = await commitInShiftBatch(pool, write);
  if (shiftBatchResult.outcome !== 'locked') return shiftBatchResult;
  const [result] = await commitWrites(pool, [write]);
  return result as WriteResult;
}
