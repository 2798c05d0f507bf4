import type { Point } from '@relevo/domain/geo';
import type { PayTerms } from '@relevo/domain/pay';
import { buildJsonNumber, buildJsonObject, toJsonExpression } from '../db/json-sql';
import { SHIFT_JSON_SQL } from '../shifts/shift-view';
import {
  CELL_ROLE_PAIRS,
  CRITERIA_COLUMNS,
  IS_OPEN_IN_AREA,
  MATCHES_FILTERS,
  type CriteriaRecord,
} from './criteria-sql';

export type PageRecord = CriteriaRecord & { row_limit: number };

/** The inputs of a shift's estimated pay and distance, which the domain rules compute. */
export type PayAndDistanceInputs = PayTerms & Point;

export interface PageRow {
  /** One shift per line. */
  shiftJsonLines: string;
  /** A JSON array with the `PayAndDistanceInputs` of each line. */
  inputsJson: string;
}

/** The first matches in one time window: it takes the first of each cell and role, and merges them. */
const WINDOW_SHIFT_IDS = `
  select candidate.id from ${CELL_ROLE_PAIRS}, lateral (
    select shifts.id, shifts.start_at from shifts
    where ${IS_OPEN_IN_AREA} and ${MATCHES_FILTERS}
      and shifts.start_at >= previous.end_at and shifts.start_at < window_end_at
      and (shifts.start_at > criteria.after_start_at or shifts.id > criteria.after_id)
    order by shifts.start_at, shifts.id limit remaining_count
  ) as candidate
  order by candidate.start_at, candidate.id limit remaining_count`;

/**
 * Searches the first day, the next four, and then the rest, until the page is full. Without these windows, a cell
 * with few matches would be read to its end.
 */
const PAGE_SHIFT_IDS = `
  with recursive windows (window_count, end_at, shift_ids) as (
    select 0, criteria.after_start_at, '{}'::uuid[]
    union all
    select window_count + 1, window_end_at, shift_ids || array(${WINDOW_SHIFT_IDS})
    from windows as previous, lateral (
      select criteria.row_limit - cardinality(shift_ids) as remaining_count,
        case window_count
          when 0 then criteria.after_start_at + interval '24 hours'
          when 1 then criteria.after_start_at + interval '120 hours'
          else criteria.before_start_at
        end as window_end_at
    ) as bounds
    where remaining_count > 0 and previous.end_at < criteria.before_start_at
  )
  select shift_ids from windows order by window_count desc limit 1`;

const INPUTS_JSON = buildJsonObject<PayAndDistanceInputs>({
  startAt: buildJsonNumber(`(date_part('epoch', shifts.start_at) * 1000)::bigint`),
  endAt: buildJsonNumber(`(date_part('epoch', shifts.end_at) * 1000)::bigint`),
  breakMin: buildJsonNumber('shifts.break_min'),
  rateCents: buildJsonNumber('shifts.rate_cents'),
  lat: buildJsonNumber('sites.lat'),
  lng: buildJsonNumber('sites.lng'),
});

/**
 * Parameter: a JSON array of `PageRecord`. Returns one `PageRow` for each, in order.
 * The aggregates keep the order of their sorted subquery, provided that nothing is joined to it.
 */
export const FEED_PAGES_SQL = `
  select page.*
  from rows from (json_to_recordset($1) as (${CRITERIA_COLUMNS}, row_limit int)) with ordinality as criteria,
  lateral (
    select coalesce(string_agg(shift_json, E'\\n'), '') "shiftJsonLines",
      concat('[', string_agg(inputs_json, ','), ']') "inputsJson"
    from (
      select ${SHIFT_JSON_SQL} shift_json, ${toJsonExpression(INPUTS_JSON)} inputs_json
      from unnest((${PAGE_SHIFT_IDS})) with ordinality as listed(id)
      join shifts on shifts.id = listed.id join sites on sites.id = shifts.site_id
      order by listed.ordinality
    ) as listed_shifts
  ) as page
  order by criteria.ordinality`;
