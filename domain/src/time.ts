export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A point in time as the database, the API or a clock gives it. */
export type Instant = Date | string | number;

export interface TimeRange {
  startAt: Instant;
  endAt: Instant;
}

export const epochMs = (instant: Instant): number => new Date(instant).getTime();

export const shifted = (instant: Instant, ms: number): Date => new Date(epochMs(instant) + ms);

export const minutesBetween = (from: Instant, to: Instant): number =>
  Math.round((epochMs(to) - epochMs(from)) / MINUTE_MS);

/** Ranges are half-open: one may start exactly when the other ends. */
export const overlaps = (a: TimeRange, b: TimeRange): boolean =>
  epochMs(a.startAt) < epochMs(b.endAt) && epochMs(b.startAt) < epochMs(a.endAt);

export const secondsUntil = (instant: Instant, now: Instant): number =>
  Math.max(0, Math.ceil((epochMs(instant) - epochMs(now)) / SECOND_MS));
