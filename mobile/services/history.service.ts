import type { Page } from '@relevo/domain/api/common';
import type { HistoryEntry, HistoryScope } from '@relevo/domain/api/history';
import { call } from './client';

const PAGE_SIZE = 10;

export const fetchHistory = (scope: HistoryScope, cursor: string | null): Promise<Page<HistoryEntry>> =>
  call('GET', '/ops/history', { query: { ...scope, cursor, limit: PAGE_SIZE } });
