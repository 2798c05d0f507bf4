import { UNFILLED_WINDOW_HOURS } from '@relevo/domain/ops-today';
import { MAX_SHIFT_HOURS } from '@relevo/domain/shift-schedule';
import { HOUR_MS, shifted } from '@relevo/domain/time';
import { sql, type RawBuilder } from 'kysely';

// Shared by the shift list and Today's counts, so that a count always matches the list that it opens.

/** The `start_at` bound is implied by `end_at`, and limits the index scan. */
export function buildNotEndedCondition(table: 'shifts' | 'bookings', now: Date): RawBuilder<boolean> {
  const earliestStart = shifted(now, -MAX_SHIFT_HOURS * HOUR_MS);
  return sql`${sql.table(table)}.start_at > ${earliestStart} and ${sql.table(table)}.end_at > ${now}`;
}

export function buildUpcomingCondition(now: Date): RawBuilder<boolean> {
  return sql`shifts.status in ('open', 'full') and ${buildNotEndedCondition('shifts', now)}`;
}

export function buildInProgressCondition(now: Date): RawBuilder<boolean> {
  return sql`${buildUpcomingCondition(now)} and shifts.start_at <= ${now}`;
}

export function buildUnfilledCondition(now: Date): RawBuilder<boolean> {
  const latestStart = shifted(now, UNFILLED_WINDOW_HOURS * HOUR_MS);
  return sql`shifts.status = 'open' and shifts.start_at > ${now} and shifts.start_at <= ${latestStart}`;
}
