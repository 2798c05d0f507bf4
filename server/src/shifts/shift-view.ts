import type { Shift } from '@relevo/domain/api/shift';
import { CURRENCY, estimatedCents } from '@relevo/domain/pay';
import { notFound } from '@relevo/domain/refusal';
import type { Selection, SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';

/** Select these from `shifts` joined to `sites`, and pass each row to `toShift`. */
export const SHIFT_COLUMNS = [
  'shifts.id',
  'shifts.siteId',
  'shifts.roleId',
  'shifts.startAt',
  'shifts.endAt',
  'shifts.breakMin',
  'shifts.rateCents',
  'shifts.headcount',
  'shifts.bookedCount',
  'shifts.minTier',
  'shifts.status',
  'shifts.dressCode',
  'shifts.instructions',
  'shifts.postedBy',
  'shifts.createdAt',
  'shifts.version',
  'sites.name as siteName',
  'sites.address',
  'sites.areaLabel',
  'sites.lat',
  'sites.lng',
  'sites.timeZone',
  'sites.instructions as siteInstructions',
] as const;

function buildIsoStringSql(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * `SHIFT_COLUMNS` as SQL text, for named statements. It selects instants as ISO strings, because parsing and
 * reformatting them would take a seventh of a feed request's time in Node.
 */
export const SHIFT_COLUMNS_SQL = `
  ${buildIsoStringSql('shifts.start_at')} "startAt", ${buildIsoStringSql('shifts.end_at')} "endAt",
  ${buildIsoStringSql('shifts.created_at')} "createdAt", shifts.id, shifts.site_id "siteId",
  shifts.role_id "roleId", shifts.break_min "breakMin", shifts.rate_cents "rateCents", shifts.headcount,
  shifts.booked_count "bookedCount", shifts.min_tier "minTier", shifts.status, shifts.dress_code "dressCode",
  shifts.instructions, shifts.posted_by "postedBy", shifts.version,
  sites.name "siteName", sites.address, sites.area_label "areaLabel", sites.lat, sites.lng,
  sites.time_zone "timeZone", sites.instructions "siteInstructions"`;

type ShiftViewRow = Selection<Tables, 'shifts' | 'sites', (typeof SHIFT_COLUMNS)[number]>;

type InstantField = 'startAt' | 'endAt' | 'createdAt';

/** A row of `SHIFT_COLUMNS_SQL`. */
export type ShiftSqlRow = Omit<ShiftViewRow, InstantField> & Pick<Shift, InstantField>;

function toIsoString(instant: Date | string): string {
  return typeof instant === 'string' ? instant : instant.toISOString();
}

export function toShift(row: ShiftViewRow | ShiftSqlRow): Shift {
  return {
    id: row.id,
    siteId: row.siteId,
    roleId: row.roleId,
    startAt: toIsoString(row.startAt),
    endAt: toIsoString(row.endAt),
    breakMin: row.breakMin,
    rateCents: row.rateCents,
    currency: CURRENCY,
    headcount: row.headcount,
    bookedCount: row.bookedCount,
    minTier: row.minTier,
    status: row.status,
    dressCode: row.dressCode,
    instructions: row.instructions,
    postedBy: row.postedBy,
    createdAt: toIsoString(row.createdAt),
    version: row.version,
    site: {
      id: row.siteId,
      name: row.siteName,
      address: row.address,
      areaLabel: row.areaLabel,
      lat: row.lat,
      lng: row.lng,
      timeZone: row.timeZone,
      instructions: row.siteInstructions,
    },
    estimatedCents: estimatedCents(row),
  };
}

export function selectShifts(db: Db): SelectQueryBuilder<Tables, 'shifts' | 'sites', ShiftViewRow> {
  return db.selectFrom('shifts').innerJoin('sites', 'sites.id', 'shifts.siteId').select(SHIFT_COLUMNS);
}

export async function readShift(db: Db, shiftId: string): Promise<Shift> {
  const row = await selectShifts(db).where('shifts.id', '=', shiftId).executeTakeFirstOrThrow(notFound);
  return toShift(row);
}
