import type { Shift, Site } from '@relevo/domain/api/shift';
import { CURRENCY, estimatedCents } from '@relevo/domain/pay';
import { notFound } from '@relevo/domain/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  buildJsonInstant,
  buildJsonNumber,
  buildJsonObject,
  buildJsonText,
  buildJsonToken,
  toJsonExpression,
} from '../db/json-sql';
import type { Db, Tables } from '../db/tables';

type StoredShift = Omit<Shift, 'estimatedCents'>;

const SITE_JSON = buildJsonObject<Site>({
  id: buildJsonToken('sites.id'),
  name: buildJsonText('sites.name'),
  address: buildJsonText('sites.address'),
  areaLabel: buildJsonText('sites.area_label'),
  lat: buildJsonNumber('sites.lat'),
  lng: buildJsonNumber('sites.lng'),
  timeZone: buildJsonText('sites.time_zone'),
  instructions: buildJsonText('sites.instructions'),
});

const SHIFT_JSON = buildJsonObject<StoredShift>({
  id: buildJsonToken('shifts.id'),
  siteId: buildJsonToken('shifts.site_id'),
  roleId: buildJsonToken('shifts.role_id'),
  startAt: buildJsonInstant('shifts.start_at'),
  endAt: buildJsonInstant('shifts.end_at'),
  breakMin: buildJsonNumber('shifts.break_min'),
  rateCents: buildJsonNumber('shifts.rate_cents'),
  currency: buildJsonToken(`'${CURRENCY}'`),
  headcount: buildJsonNumber('shifts.headcount'),
  bookedCount: buildJsonNumber('shifts.booked_count'),
  minTier: buildJsonToken('shifts.min_tier'),
  status: buildJsonToken('shifts.status'),
  dressCode: buildJsonText('shifts.dress_code'),
  instructions: buildJsonText('shifts.instructions'),
  postedBy: buildJsonToken('shifts.posted_by'),
  createdAt: buildJsonInstant('shifts.created_at'),
  version: buildJsonNumber('shifts.version'),
  site: SITE_JSON,
});

/** A shift as JSON text, which the feed sends without parsing it. Select it from `shifts` joined to `sites`. */
export const SHIFT_JSON_SQL = toJsonExpression(SHIFT_JSON);
export const SHIFT_JSON_COLUMN = sql.raw<string>(SHIFT_JSON_SQL).as('shiftJson');

export interface ShiftViewRow {
  shiftJson: string;
}

export function toShift({ shiftJson }: ShiftViewRow): Shift {
  const storedShift: StoredShift = JSON.parse(shiftJson);
  return { estimatedCents: estimatedCents(storedShift), ...storedShift };
}

/** The cursor of a list ordered by start time. */
export function getShiftSortKey(row: ShiftViewRow): [startAt: string, id: string] {
  const { startAt, id } = toShift(row);
  return [startAt, id];
}

export function selectShifts(db: Db): SelectQueryBuilder<Tables, 'shifts' | 'sites', ShiftViewRow> {
  return db.selectFrom('shifts').innerJoin('sites', 'sites.id', 'shifts.siteId').select(SHIFT_JSON_COLUMN);
}

export async function readShift(db: Db, shiftId: string): Promise<Shift> {
  const row = await selectShifts(db).where('shifts.id', '=', shiftId).executeTakeFirstOrThrow(notFound);
  return toShift(row);
}
