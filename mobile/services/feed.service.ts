import type { Page } from '@relevo/domain/api/common';
import type { DayCounts, FeedShift, NearbySummaryRow, ShiftDetail } from '@relevo/domain/api/feed';
import type { FeedFilters, SearchArea } from '@relevo/domain/visibility';
import { call } from './client';

// The id can come from a link, so it must not be able to change the path.
const getShiftPath = (shiftId: string): string => `/shifts/${encodeURIComponent(shiftId)}`;

export function fetchFeedPage(filters: FeedFilters, cursor: string | null): Promise<Page<FeedShift>> {
  return call('GET', '/shifts', { query: { ...filters, cursor } });
}

export function fetchDayCounts(filters: FeedFilters & Partial<SearchArea>): Promise<DayCounts> {
  return call('GET', '/shifts/day-counts', { query: { ...filters } });
}

export async function fetchNearbySummary({ lat, lng, radiusKm }: SearchArea): Promise<NearbySummaryRow[]> {
  const page = await call<Page<NearbySummaryRow>>('GET', '/shifts/summary', {
    query: { lat, lng, radiusKm },
  });
  return page.items;
}

export function fetchShiftDetail(shiftId: string): Promise<ShiftDetail> {
  return call('GET', getShiftPath(shiftId));
}

export async function fetchSimilarShifts(shiftId: string): Promise<FeedShift[]> {
  const page = await call<Page<FeedShift>>('GET', `${getShiftPath(shiftId)}/similar`);
  return page.items;
}

export async function fetchOtherDayShifts(shiftId: string): Promise<FeedShift[]> {
  const page = await call<Page<FeedShift>>('GET', `${getShiftPath(shiftId)}/other-days`);
  return page.items;
}
