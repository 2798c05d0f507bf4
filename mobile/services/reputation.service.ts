import type { Page } from '@relevo/domain/api/common';
import type { LedgerEntry } from '@relevo/domain/api/reputation';
import { call } from './client';

export const fetchLedger = (cursor: string | null): Promise<Page<LedgerEntry>> =>
  call('GET', '/me/ledger', { query: { cursor } });
