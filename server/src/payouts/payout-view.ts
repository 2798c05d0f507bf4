import type { PayLine, Payout, PayoutDetail } from '@relevo/domain/api/payouts';
import { notFound } from '@relevo/domain/refusal';
import { omitSiteInstructions } from '@relevo/domain/visibility';
import type { Locale } from '@relevo/domain/wording';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { SHIFT_JSON_COLUMN, toShift } from '../shifts/shift-view';
import { CURRENT_PAYEES } from './payees';

export type PayoutViewRow = Selectable<Tables['payouts']> & { bookingIds: string[]; timeZone: string };

export function selectPayouts(db: Db): SelectQueryBuilder<Tables, 'payouts', PayoutViewRow> {
  return db
    .selectFrom('payouts')
    .selectAll('payouts')
    .select([
      sql<string[]>`array(select distinct booking_id from pay_lines where payout_id = payouts.id)`.as(
        'bookingIds',
      ),
      sql<string>`(
        select sites.time_zone from shifts join sites on sites.id = shifts.site_id
        where shifts.id = (
          select bookings.shift_id from pay_lines join bookings on bookings.id = pay_lines.booking_id
          where pay_lines.payout_id = payouts.id order by bookings.start_at desc limit 1
        )
      )`.as('timeZone'),
    ]);
}

export function toPayout(row: PayoutViewRow, locale: Locale): Payout {
  return {
    id: row.id,
    userId: row.userId,
    bookingIds: row.bookingIds,
    amountCents: row.amountCents,
    status: row.status,
    providerRef: row.providerRef,
    failureReason: row.failureReason?.[locale] ?? null,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    timeZone: row.timeZone,
  };
}

async function listPayLines(db: Db, payoutId: string): Promise<PayLine[]> {
  const rows = await db
    .selectFrom('payLines')
    .innerJoin('bookings', 'bookings.id', 'payLines.bookingId')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .select(SHIFT_JSON_COLUMN)
    .select([
      'payLines.id as lineId',
      'payLines.bookingId',
      'payLines.kind',
      'payLines.minutes',
      'payLines.amountCents',
    ])
    .where('payLines.payoutId', '=', payoutId)
    .orderBy('shifts.startAt')
    .orderBy('payLines.createdAt')
    .execute();
  return rows.map((row) => ({
    id: row.lineId,
    bookingId: row.bookingId,
    kind: row.kind,
    minutes: row.minutes,
    amountCents: row.amountCents,
    shift: omitSiteInstructions(toShift(row)),
  }));
}

async function readPayoutEmail(db: Db, { attemptId, userId }: PayoutViewRow): Promise<string> {
  const query = attemptId
    ? db.selectFrom('payoutAttempts').select('payeeEmail as email').where('id', '=', attemptId)
    : db.selectFrom(CURRENT_PAYEES).select('payees.email').where('payees.userId', '=', userId);
  const { email } = await query.executeTakeFirstOrThrow();
  return email;
}

export async function readPayoutDetail(db: Db, row: PayoutViewRow, locale: Locale): Promise<PayoutDetail> {
  const [lines, payoutEmail] = await Promise.all([listPayLines(db, row.id), readPayoutEmail(db, row)]);
  const shiftsById = new Map(lines.map(({ shift }) => [shift.id, shift]));
  return { ...toPayout(row, locale), payoutEmail, lines, shifts: [...shiftsById.values()] };
}

export async function readOwnPayout(
  db: Db,
  payoutId: string,
  userId: string,
  locale: Locale,
): Promise<PayoutDetail> {
  const row = await selectPayouts(db)
    .where('id', '=', payoutId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return readPayoutDetail(db, row, locale);
}
