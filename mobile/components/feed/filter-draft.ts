import { isCalendarDate } from '@relevo/domain/calendar-date';
import { parseRate } from '@relevo/domain/fields/shift';
import type { FeedFilters } from '@relevo/domain/visibility';
import type { Wording } from '@relevo/domain/wording';

/** The filter sheet's input values. An empty string means no filter. */
export interface FilterDraft extends Pick<FeedFilters, 'industry' | 'fitsWeek'> {
  from: string;
  to: string;
  minRate: string;
}

interface ParsedDraft {
  /** Omits invalid values. */
  filters: FeedFilters;
  rateError: Wording | undefined;
  hasReversedDates: boolean;
}

export function toFilterDraft({ industry, fitsWeek, from = '', to = '', minRate }: FeedFilters): FilterDraft {
  return { industry, fitsWeek, from, to, minRate: minRate ? (minRate / 100).toFixed(2) : '' };
}

export function parseFilterDraft(draft: FilterDraft): ParsedDraft {
  const rate = draft.minRate.trim() === '' ? undefined : parseRate(draft.minRate);
  const from = isCalendarDate(draft.from) ? draft.from : undefined;
  const to = isCalendarDate(draft.to) ? draft.to : undefined;
  return {
    filters: {
      industry: draft.industry,
      fitsWeek: draft.fitsWeek,
      from,
      to,
      minRate: rate?.ok ? rate.value : undefined,
    },
    rateError: rate?.ok === false ? rate.problem : undefined,
    hasReversedDates: from !== undefined && to !== undefined && to < from,
  };
}
