import { buildDistanceKmSql } from './distance-sql';

// PostgreSQL replans a named statement on every call while its parameter values promise a cheaper plan, and
// planning these statements costs more than running them. A materialized CTE hides the values from the planner.
const CRITERIA_COLUMNS = `
  $1::int[] as cells, $2::role_id[] as role_ids, $3::float8 as lat, $4::float8 as lng, $5::float8 as radius_km,
  $6::tier as tier, $7::int as min_rate_cents, $8::int as week_mask, $9::date as from_date, $10::date as to_date,
  $11::timestamptz as after_start_at, $12::uuid as after_id, $13::timestamptz as before_start_at`;

const CELL_ROLE_PAIRS =
  'criteria, unnest(criteria.cells) as area(cell), unnest(criteria.role_ids) as role(id)';

const DISTANCE_KM = buildDistanceKmSql(
  { lat: 'criteria.lat', lng: 'criteria.lng' },
  { lat: 'shifts.lat', lng: 'shifts.lng' },
);

/** `isShiftVisible` for one cell and role. It reads one range of the shifts_feed index and no table row. */
const IS_VISIBLE = `
  shifts.status = 'open' and shifts.cell = area.cell and shifts.role_id = role.id
  and (shifts.start_at, shifts.id) > (criteria.after_start_at, criteria.after_id)
  and shifts.start_at < criteria.before_start_at
  and shifts.min_tier <= criteria.tier
  and shifts.rate_cents >= criteria.min_rate_cents
  and shifts.local_date between criteria.from_date and criteria.to_date
  and shifts.week_mask & criteria.week_mask = shifts.week_mask
  and ${DISTANCE_KM} <= criteria.radius_km`;

/** Takes one page for each cell and role, merges them, and joins only the rows of the final page. */
export const FEED_PAGE_SQL = `
with criteria as materialized (select ${CRITERIA_COLUMNS}, $14::int as row_limit),
page as (
  select candidate.id, candidate.start_at
  from ${CELL_ROLE_PAIRS}, lateral (
    select shifts.id, shifts.start_at from shifts where ${IS_VISIBLE}
    order by shifts.start_at, shifts.id limit criteria.row_limit
  ) as candidate
  order by candidate.start_at, candidate.id limit (select row_limit from criteria)
)
select
  shifts.id, site_id "siteId", role_id "roleId", shifts.start_at "startAt", end_at "endAt", break_min "breakMin",
  rate_cents "rateCents", headcount, booked_count "bookedCount", min_tier "minTier", status,
  dress_code "dressCode", shifts.instructions, posted_by "postedBy", shifts.created_at "createdAt", shifts.version,
  sites.name "siteName", address, area_label "areaLabel", sites.lat, sites.lng, time_zone "timeZone",
  sites.instructions "siteInstructions"
from page join shifts on shifts.id = page.id join sites on sites.id = shifts.site_id
order by page.start_at, page.id`;

export const DAY_COUNTS_SQL = `
with criteria as materialized (select ${CRITERIA_COLUMNS})
select local_date "date", sum(shift_count)::int "shiftCount"
from ${CELL_ROLE_PAIRS}, lateral (
  select local_date, count(*)::int as shift_count from shifts where ${IS_VISIBLE} group by local_date
) as day
group by local_date order by local_date`;

export const NEARBY_SUMMARY_SQL = `
with criteria as materialized (select ${CRITERIA_COLUMNS})
select
  role.id "roleId", min_tier "minTier", sum(shift_count)::int "shiftCount",
  min(lowest_rate) "minRateCents", max(highest_rate) "maxRateCents"
from ${CELL_ROLE_PAIRS}, lateral (
  select min_tier, count(*)::int as shift_count, min(rate_cents) as lowest_rate, max(rate_cents) as highest_rate
  from shifts where ${IS_VISIBLE} group by min_tier
) as summary
group by role.id, min_tier order by role.id, min_tier`;
