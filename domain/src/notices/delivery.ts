import type { NoticeEvent } from '../notice-events';
import { wallClock } from '../site-time';
import { DAY_MS, epochMs, HOUR_MS, MINUTE_MS, type Instant } from '../time';

/** How long before a shift's start each reminder is due. 26 h leaves two hours of free cancellation. */
export const REMINDER_LEAD_MS = { reminder_day: 26 * HOUR_MS, reminder_soon: 2 * HOUR_MS } as const;

const DELIVERY_TTL_MS = 3 * DAY_MS;
/** Short, so that a retry cannot deliver an alert late into the night. */
const ALERT_DELIVERY_TTL_MS = 30 * MINUTE_MS;

/** New-shift alerts are suppressed from 21:00 to 08:00 in the worker's `timeZone`. */
export function isQuietHours(now: Instant, timeZone: string): boolean {
  const { time } = wallClock(now, timeZone);
  return time >= '21:00' || time < '08:00';
}

export type UnsentNotice = NoticeEvent & {
  createdAt: Instant;
  /** The current start of the notice's booking. Null unless that booking's status is `booked`. */
  bookedStartAt: Instant | null;
};

/** False once sending `notice` would mislead, such as a reminder for a booking that was since cancelled or moved. */
export function isDeliverable(notice: UnsentNotice, now: Instant): boolean {
  const ageMs = epochMs(now) - epochMs(notice.createdAt);
  switch (notice.kind) {
    case 'reminder_day':
    case 'reminder_soon': {
      if (notice.bookedStartAt === null) return false;
      const startMs = epochMs(notice.values.shift.startAt);
      return startMs === epochMs(notice.bookedStartAt) && epochMs(now) < startMs;
    }
    case 'waitlist_spot_open':
      return epochMs(now) < epochMs(notice.values.shift.startAt);
    case 'new_shifts':
      return ageMs < ALERT_DELIVERY_TTL_MS;
    default:
      return ageMs < DELIVERY_TTL_MS;
  }
}
