import type { PageQuery } from '@relevo/domain/api/common';
import type { Earnings, EarningsSummary } from '@relevo/domain/api/payouts';
import { CHART_WEEK_COUNT, summariseEarnings, type EarningsRecords } from '@relevo/domain/earnings';
import { siteDate } from '@relevo/domain/site-time';
import { DAY_MS, shifted } from '@relevo/domain/time';
import type { Locale } from '@relevo/domain/wording';
import type { Context } from '../context';
import { readPageRows } from '../db/keyset';
import { prepared } from '../db/prepared';
import { bySeq, readCursor, toPage } from '../http/paging';
import { selectPayouts, toPayout } from './payout-view';

/** The extra day covers the offset between any two sites' time zones. */
const CHART_WINDOW_MS = (CHART_WEEK_COUNT * 7 + 1) * DAY_MS;

// One statement reads one snapshot, so a concurrent approval or payment is never counted twice.
const selectEarningsRecords = prepared<[string, Date], EarningsRecords & { timeZone: string | null }>(
  'earnings',
  `select
    (select coalesce(sum(amount_cents), 0) from pay_lines where user_id = $1) "earnedCents",
    (
      select coalesce(sum(amount_cents) filter (where status = 'paid'), 0) from payouts where user_id = $1
    ) "paidCents",
    array(
      select json_build_object('date', shifts.local_date, 'amountCents', pay_lines.amount_cents)
      from bookings
      join shifts on shifts.id = bookings.shift_id
      join pay_lines on pay_lines.booking_id = bookings.id
      where bookings.user_id = $1 and bookings.start_at >= $2
    ) "recentLines",
    array(
      select json_build_object(
        'date', shifts.local_date, 'startAt', shifts.start_at, 'endAt', shifts.end_at,
        'breakMin', shifts.break_min, 'rateCents', shifts.rate_cents,
        'checkInAt', bookings.check_in_at, 'checkOutAt', bookings.check_out_at
      )
      from bookings join shifts on shifts.id = bookings.shift_id
      where bookings.user_id = $1 and bookings.status = 'submitted'
    ) "submittedTimesheets",
    (
      select sites.time_zone from shifts join sites on sites.id = shifts.site_id
      where shifts.id = (select shift_id from bookings where user_id = $1 order by start_at desc limit 1)
    ) "timeZone"`,
);

async function readEarningsSummary({ pool, clock }: Context, userId: string): Promise<EarningsSummary> {
  const now = clock.now();
  const [records] = await selectEarningsRecords(pool, userId, shifted(now, -CHART_WINDOW_MS));
  if (!records) throw new Error('The earnings statement returned no row');
  // timeZone is null only without bookings, in which case every week is zero.
  return summariseEarnings(records, siteDate(now, records.timeZone ?? 'UTC'));
}

export async function readEarnings(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery,
  locale: Locale,
): Promise<Earnings> {
  const cursorKey = readCursor(bySeq, cursor);
  const query = selectPayouts(ctx.db).where('userId', '=', userId);

  const [summary, rows] = await Promise.all([
    readEarningsSummary(ctx, userId),
    readPageRows(query, { sortColumns: ['seq'], direction: 'desc', cursorKey, limit }),
  ]);
  const payouts = toPage(
    rows,
    limit,
    (row) => [row.seq],
    (row) => toPayout(row, locale),
  );
  return { ...summary, payouts };
}
