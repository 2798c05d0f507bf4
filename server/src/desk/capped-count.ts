import { SUMMARY_COUNT_LIMIT } from '@relevo/domain/ops-today';
import { sql, type RawBuilder } from 'kysely';
import type { Tables } from '../db/tables';

/** Counts the rows of `table` that match `condition`, and stops reading at `SUMMARY_COUNT_LIMIT`. */
export function selectCappedCount(table: keyof Tables, condition: RawBuilder<boolean>): RawBuilder<number> {
  return sql`(
    select count(*) from (select from ${sql.table(table)} where ${condition} limit ${SUMMARY_COUNT_LIMIT}) capped
  )`;
}
