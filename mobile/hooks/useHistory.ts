import type { HistoryEntry, HistoryScope } from '@relevo/domain/api/history';
import { fetchHistory } from '@/services/history.service';
import { usePages, type Pages } from './usePages';

export const useHistory = (scope: HistoryScope): Pages<HistoryEntry> =>
  usePages(['ops-history', scope], (cursor) => fetchHistory(scope, cursor));
