import { AUTO_SUBMIT_DELAY_MS } from '@relevo/domain/attendance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@relevo/domain/time';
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

/** Over 24 hours, so that some waiting timesheets are always flagged as overdue. */
const SETTLEMENT_DELAY_MS = 33 * HOUR_MS;
const REVIEW_REQUEST_DELAY_MS = SETTLEMENT_DELAY_MS + 2 * HOUR_MS;
const REVIEW_ANSWER_DELAY_MS = REVIEW_REQUEST_DELAY_MS + 8 * HOUR_MS;

const runFromStart = (offsetMs: number, action: ActionName): Step => ({
  anchor: 'startAt',
  offsetMs,
  action,
});
const runFromEnd = (offsetMs: number, action: ActionName): Step => ({ anchor: 'endAt', offsetMs, action });

const BOOK = runFromStart(-7 * DAY_MS, 'bookShift');
const CHECK_IN = runFromStart(-6 * MINUTE_MS, 'checkIn');
const CHECK_OUT = runFromEnd(0, 'checkOut');
const WORK = [BOOK, CHECK_IN, CHECK_OUT];
const APPROVE = [
  runFromEnd(SETTLEMENT_DELAY_MS, 'approveHours'),
  runFromEnd(SETTLEMENT_DELAY_MS, 'queuePayout'),
];
const APPROVE_AND_PAY = [...APPROVE, runFromEnd(SETTLEMENT_DELAY_MS, 'sendPayouts')];

/** Steps that share an instant run in the order listed. */
export const SCENARIOS = {
  onTime: [...WORK, ...APPROVE_AND_PAY],
  lateArrival: [BOOK, runFromStart(22 * MINUTE_MS, 'checkIn'), CHECK_OUT, ...APPROVE_AND_PAY],
  noCheckOut: [BOOK, CHECK_IN, runFromEnd(AUTO_SUBMIT_DELAY_MS, 'autoSubmit'), ...APPROVE_AND_PAY],
  overtime: [
    BOOK,
    CHECK_IN,
    runFromEnd(35 * MINUTE_MS, 'checkOut'),
    ...APPROVE_AND_PAY,
    runFromEnd(REVIEW_REQUEST_DELAY_MS, 'requestHoursReview'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'upholdHoursReview'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'queuePayout'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'sendPayouts'),
  ],
  noShow: [
    BOOK,
    runFromEnd(SETTLEMENT_DELAY_MS, 'markNoShow'),
    runFromEnd(REVIEW_REQUEST_DELAY_MS, 'requestPenaltyReview'),
    runFromEnd(REVIEW_ANSWER_DELAY_MS, 'declineReview'),
  ],
  lateCancellation: [BOOK, runFromStart(-12 * HOUR_MS, 'cancelBooking')],
  shiftCancelled: [BOOK, runFromStart(-2 * DAY_MS, 'cancelShift')],
  waitlisted: [runFromStart(-6 * DAY_MS, 'joinWaitlist')],
  payoutFailed: [...WORK, runFromEnd(HOUR_MS, 'setFailingPayoutEmail'), ...APPROVE_AND_PAY],
  batchExported: [...WORK, ...APPROVE, runFromEnd(SETTLEMENT_DELAY_MS + MINUTE_MS, 'exportBatch')],
  batchSent: [...WORK, ...APPROVE, runFromEnd(SETTLEMENT_DELAY_MS + MINUTE_MS, 'exportAndSendBatch')],
} satisfies Record<string, Step[]>;

export type ScenarioName = keyof typeof SCENARIOS;
