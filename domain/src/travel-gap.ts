import { haversineKm, type Point } from './geo';
import { minutesBetween, overlaps, type TimeRange } from './time';

/** Straight-line speed across a city by car or public transport. */
const TRAVEL_SPEED_KMH = 25;
/** Time to leave one site and enter another, whatever the distance. */
const TRANSFER_MINUTES = 10;

interface LocatedShift extends TimeRange {
  site: Point & { id: string; name: string };
}

export interface TravelWarning {
  /** Whether the booked shift comes before or after the candidate shift. */
  order: 'before' | 'after';
  siteName: string;
  gapMinutes: number;
  distanceKm: number;
}

/** Returns a warning for each of `bookedShifts` that leaves too little time to travel to or from `shift`. */
export function findTravelWarnings(shift: LocatedShift, bookedShifts: LocatedShift[]): TravelWarning[] {
  const warnings: TravelWarning[] = [];
  for (const bookedShift of bookedShifts) {
    if (bookedShift.site.id === shift.site.id || overlaps(shift, bookedShift)) continue;
    const minutesBefore = minutesBetween(bookedShift.endAt, shift.startAt);
    const order = minutesBefore >= 0 ? 'before' : 'after';
    const gapMinutes = order === 'before' ? minutesBefore : minutesBetween(shift.endAt, bookedShift.startAt);
    const distanceKm = haversineKm(shift.site, bookedShift.site);
    const travelMinutes = TRANSFER_MINUTES + (distanceKm / TRAVEL_SPEED_KMH) * 60;
    if (gapMinutes < travelMinutes) {
      warnings.push({ order, siteName: bookedShift.site.name, gapMinutes, distanceKm });
    }
  }
  return warnings;
}
