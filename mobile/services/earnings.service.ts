import type { Earnings, PayoutDetail } from '@relevo/domain/api/payouts';
import { call } from './client';

export const fetchEarnings = (cursor: string | null): Promise<Earnings> =>
  call('GET', '/earnings', { query: { cursor } });

export const fetchPayout = (payoutId: string): Promise<PayoutDetail> =>
  call('GET', `/payouts/${encodeURIComponent(payoutId)}`);
