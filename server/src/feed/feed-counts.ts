import type { DayCount, DayCounts, NearbySummaryRow } from '@relevo/domain/api/feed';
import { TIERS } from '@relevo/domain/reputation';
import { ROLE_IDS } from '@relevo/domain/roles';
import type { FeedCriteria, SearchArea } from '@relevo/domain/visibility';
import { WHOLE_WEEK } from '@relevo/domain/week';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import {
  CELL_ROLE_PAIRS,
  CRITERIA_COLUMNS,
  IS_OPEN_IN_AREA,
  MATCHES_FILTERS,
  toCriteriaRecord,
  type CriteriaRecord,
} from './criteria-sql';

// `offset 0` keeps the planner from flattening the subquery into a join that scans another index.
const selectDayCounts = prepared<[CriteriaRecord], DayCount>(
  'feed-day-counts',
  `select local_date "date", count(*) "shiftCount"
   from json_to_record($1) as criteria(${CRITERIA_COLUMNS}), ${CELL_ROLE_PAIRS}, lateral (
     select local_date from shifts
     where ${IS_OPEN_IN_AREA} and ${MATCHES_FILTERS} and shifts.start_at > criteria.after_start_at offset 0
   ) as visible
   group by local_date order by local_date`,
);

/** Returns an array with `aggregate` for each tier. `group by min_tier` would sort every row. */
function buildPerTierSql(aggregate: string): string {
  return `array[${TIERS.map((tier) => `${aggregate} filter (where min_tier = '${tier}')`).join()}]`;
}

const selectNearbySummary = prepared<[CriteriaRecord], NearbySummaryRow>(
  'feed-nearby-summary',
  `select
     role.id "roleId", min_tier "minTier", sum(shift_count)::int "shiftCount",
     min(lowest_rate) "minRateCents", max(highest_rate) "maxRateCents"
   from json_to_record($1) as criteria(${CRITERIA_COLUMNS}), ${CELL_ROLE_PAIRS}, lateral (
     select ${buildPerTierSql('count(*)')} as shift_counts,
       ${buildPerTierSql('min(rate_cents)')} as lowest_rates, ${buildPerTierSql('max(rate_cents)')} as highest_rates
     from shifts where ${IS_OPEN_IN_AREA} and shifts.start_at > criteria.after_start_at
   ) as totals,
   unnest('{${TIERS.join()}}'::tier[], shift_counts, lowest_rates, highest_rates)
     as summary(min_tier, shift_count, lowest_rate, highest_rate)
   where shift_count > 0
   group by role.id, min_tier order by role.id, min_tier`,
);

export async function readDayCounts({ pool, clock }: Context, criteria: FeedCriteria): Promise<DayCounts> {
  const now = clock.now();
  const items = await selectDayCounts(pool, toCriteriaRecord(criteria, now));
  return { items, countedAt: now.toISOString() };
}

export function readNearbySummary({ pool, clock }: Context, area: SearchArea): Promise<NearbySummaryRow[]> {
  const criteria: FeedCriteria = {
    ...area,
    roleIds: ROLE_IDS,
    tier: 'top',
    minRateCents: 0,
    weekMask: WHOLE_WEEK,
  };
  return selectNearbySummary(pool, toCriteriaRecord(criteria, clock.now()));
}
