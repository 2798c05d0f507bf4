import { cellOf, type Point } from '@relevo/domain/geo';
import { siteDate } from '@relevo/domain/site-time';
import type { TimeRange } from '@relevo/domain/time';
import { weekMaskOf } from '@relevo/domain/week';
import type { ShiftRow } from './tables';

/** What a shift copies from its site and times for the feed's index. Write it whenever either changes. */
export function feedColumns(
  site: Point & { timeZone: string },
  range: TimeRange,
): Pick<ShiftRow, 'lat' | 'lng' | 'cell' | 'localDate' | 'weekMask'> {
  return {
    lat: site.lat,
    lng: site.lng,
    cell: cellOf(site),
    localDate: siteDate(range.startAt, site.timeZone),
    weekMask: weekMaskOf(range, site.timeZone),
  };
}
