import { getCyclicItem } from './deterministic';
import {
  AFTERNOON_CREW,
  BANQUET_SERVERS,
  MORNING_CREW,
  NIGHT_CREW,
  TOP_WORKER,
  TRUSTED_WORKER,
  WAITLISTED_SERVER,
  type SampleWorker,
} from './people';
import { SCENARIO_TRAIL_DAYS, type ScenarioName } from './scenarios';
import { planShift, type ShiftPlan } from './shift-plans';
import { BAR_SITE, COLD_STORAGE_SITE, DEPOT_SITE, EVENT_HALL_SITE, HOTEL_SITE } from './site-catalog';

// `dayIndex` counts days from the first start of the database. Earlier dates have a negative index.

export interface Assignment {
  worker: SampleWorker;
  shift: ShiftPlan;
  scenario: ScenarioName;
  rating: number;
}

/** Together these cover 24 hours, so a shift is in progress at any time. */
const CREW_SHIFTS = [
  { crew: MORNING_CREW, roleId: 'picker_packer', hours: { start: '06:00', end: '14:00' } },
  { crew: AFTERNOON_CREW, roleId: 'general_labor', hours: { start: '14:00', end: '22:00' } },
  { crew: NIGHT_CREW, roleId: 'material_handler', hours: { start: '22:00', end: '06:00' } },
] as const;
const CREW_SCENARIOS: ScenarioName[] = ['onTime', 'lateArrival', 'overtime', 'noCheckOut', 'noShow'];

/** Seven-day cycles. Null is a day off. */
const TRUSTED_WEEK = [
  null,
  null,
  null,
  { site: HOTEL_SITE, roleId: 'housekeeping', hours: { start: '08:00', end: '16:00' } },
  null,
  null,
  { site: COLD_STORAGE_SITE, roleId: 'picker_packer', hours: { start: '10:00', end: '18:00' } },
] as const;
const TOP_WEEK = [
  null,
  { site: COLD_STORAGE_SITE, roleId: 'material_handler', hours: { start: '08:00', end: '16:30' } },
  { site: BAR_SITE, roleId: 'bartender', hours: { start: '17:00', end: '23:30' } },
  { site: EVENT_HALL_SITE, roleId: 'event_staff', hours: { start: '13:00', end: '19:00' } },
  null,
  { site: HOTEL_SITE, roleId: 'janitorial', hours: { start: '07:00', end: '13:00' } },
  { site: BAR_SITE, roleId: 'bartender', hours: { start: '15:00', end: '23:00' } },
] as const;

/** Exceptions to `onTime`, by `dayIndex`. */
const BANQUET_EXCEPTIONS: Record<number, ScenarioName> = { [-4]: 'batchSent', [-3]: 'batchExported' };
const TRUSTED_EXCEPTIONS: Record<number, ScenarioName> = {
  [-25]: 'lateArrival',
  [-18]: 'lateCancellation',
  [-8]: 'overtime',
  [-4]: 'payoutFailed',
};
const TOP_EXCEPTIONS: Record<number, ScenarioName> = { [-20]: 'overtime', [-11]: 'shiftCancelled' };

/** Each crew leaves one spot open. */
function planCrewAssignments(date: string, dayIndex: number): Assignment[] {
  const assignments: Assignment[] = [];
  for (const { crew, roleId, hours } of CREW_SHIFTS) {
    const shift = planShift({
      series: 'crew',
      site: DEPOT_SITE,
      roleId,
      date,
      hours,
      headcount: crew.length + 1,
    });
    for (const [workerIndex, worker] of crew.entries()) {
      const scenario = getCyclicItem(CREW_SCENARIOS, dayIndex + workerIndex);
      assignments.push({ worker, shift, scenario, rating: scenario === 'lateArrival' ? 3 : 5 });
    }
  }
  return assignments;
}

/** A full shift with a waitlist, which the trusted login joins once a week. */
function planBanquetAssignments(date: string, dayIndex: number): Assignment[] {
  const shift = planShift({
    series: 'banquet',
    site: EVENT_HALL_SITE,
    roleId: 'server',
    date,
    hours: { start: '17:30', end: '22:30' },
    headcount: BANQUET_SERVERS.length,
  });
  const scenario = BANQUET_EXCEPTIONS[dayIndex] ?? 'onTime';
  const assignments: Assignment[] = BANQUET_SERVERS.map((worker) => ({ worker, shift, scenario, rating: 5 }));
  const waitlist = dayIndex % 7 === 4 ? [WAITLISTED_SERVER, TRUSTED_WORKER] : [WAITLISTED_SERVER];
  for (const worker of waitlist) assignments.push({ worker, shift, scenario: 'waitlisted', rating: 5 });
  return assignments;
}

function planTrustedAssignments(date: string, dayIndex: number): Assignment[] {
  const workday = getCyclicItem(TRUSTED_WEEK, dayIndex);
  if (!workday) return [];
  const shift = planShift({ ...workday, series: 'trusted', date, headcount: 3 });
  // The average stays under the 4.5 that the top tier requires.
  const rating = getCyclicItem([5, 4, 4], dayIndex);
  return [{ worker: TRUSTED_WORKER, shift, scenario: TRUSTED_EXCEPTIONS[dayIndex] ?? 'onTime', rating }];
}

function planTopAssignments(date: string, dayIndex: number): Assignment[] {
  const workday = getCyclicItem(TOP_WEEK, dayIndex);
  if (!workday) return [];
  const shift = planShift({ ...workday, series: 'top', date, headcount: 2 });
  const rating = getCyclicItem([5, 5, 5, 5, 4], dayIndex);
  return [{ worker: TOP_WORKER, shift, scenario: TOP_EXCEPTIONS[dayIndex] ?? 'onTime', rating }];
}

export function planAssignments(date: string, dayIndex: number): Assignment[] {
  const loginAssignments = [...planTrustedAssignments(date, dayIndex), ...planTopAssignments(date, dayIndex)];
  // Only the two logins need weeks of history.
  if (dayIndex < -SCENARIO_TRAIL_DAYS) return loginAssignments;
  return [
    ...loginAssignments,
    ...planCrewAssignments(date, dayIndex),
    ...planBanquetAssignments(date, dayIndex),
  ];
}
