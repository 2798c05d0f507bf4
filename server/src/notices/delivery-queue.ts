import type { UnsentNotice } from '@relevo/domain/notices/delivery';
import type { Locale } from '@relevo/domain/wording';
import { sql } from 'kysely';
import type { Context } from '../context';
import { createBatchLoader } from '../db/batch-loader';
import { prepared } from '../db/prepared';
import { processAllBatches } from '../jobs/batches';
import type { DeliveryChannel } from './tables';

const ENQUEUE_BATCH_SIZE = 1000;
/** The retry delay doubles from 1 minute up to 2^4 = 16 minutes. */
const MAX_BACKOFF_EXPONENT = 4;

export type Delivery = UnsentNotice & {
  id: number;
  authId: string;
  locale: Locale;
  anonymisedAt: Date | null;
  /** Null on the `contact` channel. */
  device: { token: string; platform: string } | null;
};

async function enqueueBatch({ db, clock, push }: Context): Promise<number> {
  const { rows } = await sql`
    with enqueued as (
      update notices set is_enqueued = true
      where id = any(array(
        select id from notices where not is_enqueued
        order by seq limit ${ENQUEUE_BATCH_SIZE} for no key update skip locked
      ))
      returning id, seq, user_id
    ), devices as (
      -- The lock keeps a concurrent sign-out from deleting a token before the insert references it.
      select token, user_id from device_tokens
      where ${push !== undefined} and user_id in (select user_id from enqueued)
      for key share skip locked
    ), inserted as (
      insert into notice_deliveries (notice_id, channel, device_token, due_at)
      select id, channel, token, ${clock.now()} from (
        select id, seq, 'contact' channel, null token from enqueued
        union all
        select id, seq, 'push', token from enqueued join devices using (user_id)
      ) messages order by seq
    )
    select id from enqueued`.execute(db);
  return rows.length;
}

/** Creates one delivery per new notice for the worker's contact, and one for each of their devices. */
export async function enqueueDeliveries(ctx: Context): Promise<void> {
  await processAllBatches(ENQUEUE_BATCH_SIZE, () => enqueueBatch(ctx));
}

/**
 * Claims up to `limit` due deliveries by scheduling their next attempt. The shortest retry delay exceeds the send
 * timeout, so the claim also acts as a lease: no lock is held during the send, and a crash only causes a retry.
 */
export async function claimDeliveries(
  { db, clock }: Context,
  channel: DeliveryChannel,
  limit: number,
): Promise<Delivery[]> {
  const now = clock.now();
  const { rows } = await sql<Delivery>`
    with claimed as (
      update notice_deliveries set
        attempt_count = attempt_count + 1,
        due_at = ${now}::timestamptz + interval '1 minute' * 2 ^ least(attempt_count, ${MAX_BACKOFF_EXPONENT})
      where id = any(array(
        select id from notice_deliveries where channel = ${channel} and due_at <= ${now}
        order by due_at, id limit ${limit} for update skip locked
      ))
      returning id, notice_id, device_token
    )
    select claimed.id, kind, "values", notices.created_at, auth_id, locale, anonymised_at,
      (
        select json_build_object('token', token, 'platform', platform)
        from device_tokens where token = claimed.device_token
      ) device,
      (
        select start_at from bookings
        where bookings.id = ("values" ->> 'bookingId')::uuid and status = 'booked'
      ) booked_start_at
    from claimed
    join notices on notices.id = claimed.notice_id
    join users on users.id = notices.user_id
    order by claimed.id`.execute(db);
  return rows;
}

const deleteDeliveries = prepared<[number[]], never>(
  'delete-deliveries',
  'delete from notice_deliveries where id = any($1)',
);

/** Deliveries that complete together share one query. */
export const deleteDelivery = createBatchLoader<number, undefined>(deleteDeliveries);
