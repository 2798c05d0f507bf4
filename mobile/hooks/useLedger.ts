import type { LedgerEntry } from '@relevo/domain/api/reputation';
import { fetchLedger } from '@/services/reputation.service';
import { usePages, type Pages } from './usePages';

export const useLedger = (): Pages<LedgerEntry> => usePages(['reputation', 'ledger'], fetchLedger);
