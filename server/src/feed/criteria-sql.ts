import { utcMidnight } from '@relevo/domain/calendar-date';
import { getCircleExtent, listCellsAround } from '@relevo/domain/geo';
import { DAY_MS, HOUR_MS } from '@relevo/domain/time';
import type { FeedCriteria } from '@relevo/domain/visibility';
import { buildDistanceKmSql } from './distance-sql';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
/** Exceeds the UTC offset of every time zone. */
const TIME_ZONE_MARGIN_MS = 15 * HOUR_MS;

const CRITERIA_COLUMN_TYPES = {
  cells: 'int[]',
  lat: 'float8',
  lng: 'float8',
  radius_km: 'float8',
  lat_extent: 'float8',
  lng_extent: 'float8',
  max_lng_scale: 'float8',
  role_ids: 'role_id[]',
  after_start_at: 'timestamptz',
  after_id: 'uuid',
  before_start_at: 'timestamptz',
  from_date: 'date',
  to_date: 'date',
  tier: 'tier',
  min_rate_cents: 'int',
  week_mask: 'int',
};

/** Statements take it as JSON, which hides the values from the planner, so it reuses one generic plan. */
export type CriteriaRecord = Record<keyof typeof CRITERIA_COLUMN_TYPES, unknown>;

/** The column definitions of the `criteria` row that the fragments below refer to. */
export const CRITERIA_COLUMNS = Object.entries(CRITERIA_COLUMN_TYPES)
  .map(([name, type]) => `${name} ${type}`)
  .join(', ');

type SortKey = [startAt: Date, id: string];

/** Returns the later of the earliest listed start and `cursorKey`, because an index scan seeks to one lower bound. */
function getLowerBound({ from }: FeedCriteria, now: Date, cursorKey: SortKey | undefined): SortKey {
  const fromMs = from ? utcMidnight(from) - TIME_ZONE_MARGIN_MS : 0;
  const earliestStart = new Date(Math.max(now.getTime(), fromMs));
  return cursorKey && cursorKey[0] > earliestStart ? cursorKey : [earliestStart, MAX_UUID];
}

export function toCriteriaRecord(criteria: FeedCriteria, now: Date, cursorKey?: SortKey): CriteriaRecord {
  const { lat, lng, radiusKm, from, to } = criteria;
  const extent = getCircleExtent(criteria, radiusKm);
  const crossesAntimeridian = Math.abs(lng) + extent.lng >= 180;
  const latNearestEquator = Math.max(0, Math.abs(lat) - extent.lat);
  const [afterStartAt, afterId] = getLowerBound(criteria, now, cursorKey);
  return {
    cells: listCellsAround(criteria, radiusKm),
    lat,
    lng,
    radius_km: radiusKm,
    lat_extent: extent.lat,
    lng_extent: crossesAntimeridian ? 360 : extent.lng,
    max_lng_scale: Math.cos((latNearestEquator * Math.PI) / 180),
    role_ids: criteria.roleIds,
    after_start_at: afterStartAt,
    after_id: afterId,
    before_start_at: to ? new Date(utcMidnight(to) + DAY_MS + TIME_ZONE_MARGIN_MS) : 'infinity',
    from_date: from,
    to_date: to,
    tier: criteria.tier,
    min_rate_cents: criteria.minRateCents,
    week_mask: criteria.weekMask,
  };
}

export const CELL_ROLE_PAIRS = 'unnest(criteria.cells) as area(cell), unnest(criteria.role_ids) as role(id)';

const DISTANCE_KM = buildDistanceKmSql(
  { lat: 'criteria.lat', lng: 'criteria.lng' },
  { lat: 'shifts.lat', lng: 'shifts.lng' },
);

/** A planar upper bound on the distance, in degrees. It spares most rows the haversine's trigonometry. */
const MAX_DISTANCE_DEGREES = `
  point(shifts.lat - criteria.lat, (shifts.lng - criteria.lng) * criteria.max_lng_scale) <-> point(0, 0)`;

/** Selects from one range of the shifts_feed index, for one cell and role, without reading the table. */
export const IS_OPEN_IN_AREA = `
  shifts.status = 'open' and shifts.cell = area.cell and shifts.role_id = role.id
  and shifts.lat between criteria.lat - criteria.lat_extent and criteria.lat + criteria.lat_extent
  and shifts.lng between criteria.lng - criteria.lng_extent and criteria.lng + criteria.lng_extent
  and (${MAX_DISTANCE_DEGREES} < criteria.lat_extent or ${DISTANCE_KM} <= criteria.radius_km)`;

export const MATCHES_FILTERS = `
  shifts.start_at < criteria.before_start_at
  and (criteria.from_date is null or shifts.local_date >= criteria.from_date)
  and (criteria.to_date is null or shifts.local_date <= criteria.to_date)
  and shifts.min_tier <= criteria.tier
  and shifts.rate_cents >= criteria.min_rate_cents
  and shifts.week_mask & criteria.week_mask = shifts.week_mask`;
