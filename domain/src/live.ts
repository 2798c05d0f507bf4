import type { Tier } from './reputation';
import type { RoleId } from './roles';
import type { ShiftStatus } from './statuses';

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

/** Enough of a changed shift for a screen to patch its row, or to tell that it doesn't care, with no request. */
export interface ShiftPulse {
  id: string;
  /** `spots` means that only the count and status moved. */
  change: 'posted' | 'edited' | 'spots';
  /** Rises with every change to the shift, since pulses from two servers can arrive out of order. */
  version: number;
  status: ShiftStatus;
  bookedCount: number;
  headcount: number;
  roleId: RoleId;
  minTier: Tier;
  lat: number;
  lng: number;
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
