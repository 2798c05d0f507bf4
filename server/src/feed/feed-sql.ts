import { SHIFT_COLUMNS_SQL } from '../shifts/shift-view';
import { buildDistanceKmSql } from './distance-sql';

// PostgreSQL replans a named statement on every call while its parameter values promise a cheaper plan, and
// planning these statements costs as much as running them. A materialized CTE hides the values from the planner.
const AREA_COLUMNS = `
  $1::int[] as cells, $2::float8 as lat, $3::float8 as lng, $4::float8 as radius_km,
  $5::float8 as lat_extent, $6::float8 as lng_extent, $7::role_id[] as role_ids, $8::timestamptz as after_start_at,
  cosd(greatest(0, abs($2) - $5)) as max_lng_scale`;

const FILTER_COLUMNS = `
  $9::timestamptz as before_start_at, $10::date as from_date, $11::date as to_date,
  $12::tier as tier, $13::int as min_rate_cents, $14::int as week_mask`;

const CELL_ROLE_PAIRS =
  'criteria, unnest(criteria.cells) as area(cell), unnest(criteria.role_ids) as role(id)';

const DISTANCE_KM = buildDistanceKmSql(
  { lat: 'criteria.lat', lng: 'criteria.lng' },
  { lat: 'shifts.lat', lng: 'shifts.lng' },
);

/** A planar upper bound on the distance, in degrees. It spares most rows the haversine's trigonometry. */
const MAX_DISTANCE_DEGREES = `
  point(shifts.lat - criteria.lat, (shifts.lng - criteria.lng) * criteria.max_lng_scale) <-> point(0, 0)`;

/** Selects from one range of the shifts_feed index, for one cell and role, without reading the table. */
const IS_OPEN_IN_AREA = `
  shifts.status = 'open' and shifts.cell = area.cell and shifts.role_id = role.id
  and shifts.lat between criteria.lat - criteria.lat_extent and criteria.lat + criteria.lat_extent
  and shifts.lng between criteria.lng - criteria.lng_extent and criteria.lng + criteria.lng_extent
  and (${MAX_DISTANCE_DEGREES} < criteria.lat_extent or ${DISTANCE_KM} <= criteria.radius_km)`;

const MATCHES_FILTERS = `
  shifts.start_at < criteria.before_start_at
  and (criteria.from_date is null or shifts.local_date >= criteria.from_date)
  and (criteria.to_date is null or shifts.local_date <= criteria.to_date)
  and shifts.min_tier <= criteria.tier
  and shifts.rate_cents >= criteria.min_rate_cents
  and shifts.week_mask & criteria.week_mask = shifts.week_mask`;

/** Takes one page for each cell and role, merges them, and joins only the rows of the final page. */
export const FEED_PAGE_SQL = `
with criteria as materialized (
  select ${AREA_COLUMNS}, ${FILTER_COLUMNS}, $15::uuid as after_id, $16::int as row_limit
),
page as (
  select candidate.id, candidate.start_at
  from ${CELL_ROLE_PAIRS}, lateral (
    select shifts.id, shifts.start_at from shifts
    where ${IS_OPEN_IN_AREA} and ${MATCHES_FILTERS}
      and (shifts.start_at, shifts.id) > (criteria.after_start_at, criteria.after_id)
    order by shifts.start_at, shifts.id limit criteria.row_limit
  ) as candidate
  order by candidate.start_at, candidate.id limit (select row_limit from criteria)
)
select ${SHIFT_COLUMNS_SQL}
from page join shifts on shifts.id = page.id join sites on sites.id = shifts.site_id
order by page.start_at, page.id`;

/** `offset 0` keeps the planner from flattening the subquery into a join that scans another index. */
export const DAY_COUNTS_SQL = `
with criteria as materialized (select ${AREA_COLUMNS}, ${FILTER_COLUMNS})
select local_date "date", count(*) "shiftCount"
from ${CELL_ROLE_PAIRS}, lateral (
  select local_date from shifts
  where ${IS_OPEN_IN_AREA} and ${MATCHES_FILTERS} and shifts.start_at > criteria.after_start_at offset 0
) as visible
group by local_date order by local_date`;

export const NEARBY_SUMMARY_SQL = `
with criteria as materialized (select ${AREA_COLUMNS})
select
  role.id "roleId", min_tier "minTier", sum(shift_count)::int "shiftCount",
  min(lowest_rate) "minRateCents", max(highest_rate) "maxRateCents"
from ${CELL_ROLE_PAIRS}, lateral (
  select min_tier, count(*)::int as shift_count, min(rate_cents) as lowest_rate, max(rate_cents) as highest_rate
  from shifts where ${IS_OPEN_IN_AREA} and shifts.start_at > criteria.after_start_at group by min_tier
) as summary
group by role.id, min_tier order by role.id, min_tier`;
