import type { Shift } from './api/shift';
import type { VisibilityFields } from './visibility';

/** What a screen should fetch again. Each is the first element of the app's query keys. */
export type Topic =
  | 'me'
  | 'roles'
  | 'shifts'
  | 'bookings'
  | 'waitlist'
  | 'notices'
  | 'earnings'
  | 'reputation'
  | 'reviews'
  | 'ops-today'
  | 'ops-sites'
  | 'ops-shifts'
  | 'ops-verifications'
  | 'ops-timesheets'
  | 'ops-payouts'
  | 'ops-workers'
  | 'ops-reviews'
  | 'ops-history';

/** The state of a shift after a change. It lets a screen update its rows and counts without a request. */
export interface ShiftPulse
  extends VisibilityFields, Pick<Shift, 'id' | 'bookedCount' | 'headcount' | 'endAt' | 'breakMin'> {
  /** `spots` is a booking or cancellation on an open shift, and `reopened` a cancellation on a full one. */
  change: 'posted' | 'edited' | 'spots' | 'reopened';
  /** The shift's version. Pulses from two server processes can arrive out of order. */
  version: number;
  changedAt: string;
}

export interface ServerEvents {
  stale: (topics: Topic[]) => void;
  shifts: (pulses: ShiftPulse[]) => void;
}

export interface ClientEvents {
  /** Follows the worker's current area, plus the shifts on screen that may lie outside it. */
  follow: (shiftIds: string[]) => void;
}

export const MAX_FOLLOWED_SHIFTS = 20;

/** The largest `auth.replayMs` of a handshake. The server resends the signals of that many past milliseconds. */
export const MAX_REPLAY_MS = 5000;
