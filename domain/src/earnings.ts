import type { EarningsSummary } from './api/payouts';
import { addDays, mondayOf } from './calendar-date';
import { payCents, sumCents, type PayTerms } from './pay';
import type { Instant } from './time';
import { workedMinutes } from './worked-time';

export const CHART_WEEK_COUNT = 6;

/** `date` is the shift's start date at its site. */
interface DatedAmount {
  date: string;
  amountCents: number;
}

interface SubmittedTimesheet extends PayTerms {
  date: string;
  checkInAt: Instant;
  checkOutAt: Instant;
}

export interface EarningsRecords {
  /** The sum of all the worker's pay lines, paid or not. */
  earnedCents: number;
  paidCents: number;
  /** Must include every pay line whose shift is in the charted weeks. */
  recentLines: DatedAmount[];
  submittedTimesheets: SubmittedTimesheet[];
}

function groupByWeek(amounts: DatedAmount[], today: string): EarningsSummary['weeks'] {
  const weeks = [];
  for (let weeksAgo = CHART_WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo--) {
    const startDate = addDays(mondayOf(today), -7 * weeksAgo);
    const endDate = addDays(startDate, 6);
    const weekAmounts = amounts.filter(({ date }) => date >= startDate && date <= endDate);
    weeks.push({ startDate, amountCents: sumCents(weekAmounts) });
  }
  return weeks;
}

export function summariseEarnings(records: EarningsRecords, today: string): EarningsSummary {
  const pendingAmounts = records.submittedTimesheets.map((timesheet) => ({
    date: timesheet.date,
    amountCents: payCents(workedMinutes(timesheet, timesheet), timesheet.rateCents),
  }));
  return {
    pendingCents: sumCents(pendingAmounts),
    approvedCents: records.earnedCents - records.paidCents,
    paidCents: records.paidCents,
    weeks: groupByWeek([...records.recentLines, ...pendingAmounts], today),
  };
}
