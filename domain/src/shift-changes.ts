import type { Shift, Site } from './api/shift';
import type { ShiftTerms } from './history-events';
import type { ShiftChange } from './notice-events';

export function hasSiteMoved(before: Site, after: Site): boolean {
  return (
    before.lat !== after.lat ||
    before.lng !== after.lng ||
    before.address !== after.address ||
    before.timeZone !== after.timeZone
  );
}

/** Lists the differences that booked workers are notified of. Headcount and minimum tier do not affect them. */
export function listShiftChanges(before: Shift, after: Shift): ShiftChange[] {
  const changes: ShiftChange[] = [];
  if (before.startAt !== after.startAt || before.endAt !== after.endAt) changes.push('time');
  if (before.siteId !== after.siteId || hasSiteMoved(before.site, after.site)) changes.push('site');
  if (before.roleId !== after.roleId) changes.push('role');
  if (before.rateCents !== after.rateCents) changes.push('rate');
  if (before.breakMin !== after.breakMin) changes.push('break');
  if (before.dressCode !== after.dressCode) changes.push('dress_code');
  if (before.instructions !== after.instructions || before.site.instructions !== after.site.instructions) {
    changes.push('instructions');
  }
  return changes;
}

export function hasShiftChanged(before: Shift, after: Shift): boolean {
  if (before.headcount !== after.headcount || before.minTier !== after.minTier) return true;
  return listShiftChanges(before, after).length > 0;
}

/** True when the time, site or role changed, or when a longer break reduced the pay. */
export function allowsFreeCancellation(before: Shift, after: Shift): boolean {
  if (after.estimatedCents < before.estimatedCents) return true;
  const changes = listShiftChanges(before, after);
  return changes.includes('time') || changes.includes('site') || changes.includes('role');
}

export function toShiftTerms(shift: Shift): ShiftTerms {
  return {
    siteName: shift.site.name,
    timeZone: shift.site.timeZone,
    roleId: shift.roleId,
    startAt: shift.startAt,
    endAt: shift.endAt,
    breakMin: shift.breakMin,
    rateCents: shift.rateCents,
    headcount: shift.headcount,
    minTier: shift.minTier,
    dressCode: shift.dressCode,
    instructions: shift.instructions,
  };
}
