import { AUTO_SUBMIT_DELAY_MS } from '@relevo/domain/attendance';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@relevo/domain/time';
import type { ACTIONS } from './actions';

type ActionName = keyof typeof ACTIONS;

interface Step {
  anchor: 'startAt' | 'endAt';
  offsetMs: number;
  action: ActionName;
}

/** Every step occurs between these numbers of days before and after its shift's date. */
export const SCENARIO_LEAD_DAYS = 8;
export const SCENARIO_TRAIL_DAYS = 4;

/** Over the 8 hours between crew shifts, so that a timesheet with each flag is always waiting. */
const SHORT_DELAY_MS = 11 * HOUR_MS;
/** Over 24 + 8 hours, so that an overdue timesheet is always waiting. */
const LONG_DELAY_MS = 33 * HOUR_MS;
const REVIEW_REQUEST_DELAY_MS = SHORT_DELAY_MS + 2 * HOUR_MS;
const REVIEW_ANSWER_DELAY_MS = REVIEW_REQUEST_DELAY_MS + 9 * HOUR_MS;

const runFromStart = (offsetMs: number, action: ActionName): Step => ({
  anchor: 'startAt',
  offsetMs,
  action,
});
const runFromEnd = (offsetMs: number, action: ActionName): Step => ({ anchor: 'endAt', offsetMs, action });

function settleAfter(delayMs: number, payoutAction: ActionName = 'sendPayouts'): Step[] {
  return [
    runFromEnd(delayMs, 'approveHours'),
    runFromEnd(delayMs, 'queuePayout'),
    runFromEnd(delayMs + SECOND_MS, payoutAction),
  ];
}

const BOOK = runFromStart(-7 * DAY_MS, 'bookShift');
const CHECK_IN = runFromStart(-6 * MINUTE_MS, 'checkIn');
const CHECK_OUT = runFromEnd(0, 'checkOut');
const WORK = [BOOK, CHECK_IN, CHECK_OUT];

/** Steps that share an instant run in the order listed. */
export const SCENARIOS = {
  onTime: [...WORK, ...settleAfter(LONG_DELAY_MS)],
  lateArrival: [BOOK, runFromStart(22 * MINUTE_MS, 'checkIn'), CHECK_OUT, ...settleAfter(SHORT_DELAY_MS)],
  noCheckOut: [
    BOOK,
    CHECK_IN,
    runFromEnd(AUTO_SUBMIT_DELAY_MS, 'autoSubmit'),
    ...settleAfter(SHORT_DELAY_MS),
  ],
  overtime: [
    BOOK,
    CHECK_IN,
    runFromEnd(35 * MINUTE_MS, 'checkOut'),
    ...settleAfter(SHORT_DELAY_MS),
    runFromEnd(REVIEW_REQUEST_DELAY_MS, 'requestHoursReview'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'upholdHoursReview'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'queuePayout'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'sendPayouts'),
  ],
  noShow: [
    BOOK,
    runFromEnd(SHORT_DELAY_MS, 'markNoShow'),
    runFromEnd(REVIEW_REQUEST_DELAY_MS, 'requestPenaltyReview'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'declineReview'),
  ],
  lateCancellation: [BOOK, runFromStart(-12 * HOUR_MS, 'cancelBooking')],
  shiftCancelled: [BOOK, runFromStart(-2 * DAY_MS, 'cancelShift')],
  waitlisted: [runFromStart(-6 * DAY_MS, 'joinWaitlist')],
  payoutFailed: [...WORK, runFromEnd(HOUR_MS, 'setFailingPayoutEmail'), ...settleAfter(LONG_DELAY_MS)],
  batchExported: [...WORK, ...settleAfter(LONG_DELAY_MS, 'exportBatch')],
  batchSent: [...WORK, ...settleAfter(LONG_DELAY_MS, 'exportAndSendBatch')],
} satisfies Record<string, Step[]>;

export type ScenarioName = keyof typeof SCENARIOS;
