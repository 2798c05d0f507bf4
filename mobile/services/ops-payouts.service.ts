import type { Page } from '@relevo/domain/api/common';
import type {
  OpsPayout,
  OpsPayoutDetail,
  OutcomeInput,
  PayoutAttempt,
  PayoutBatch,
  PayoutOutcomeInput,
  PayoutOverview,
  PayoutRun,
  PayoutTotal,
} from '@relevo/domain/api/ops-payouts';
import type { PayoutStatus } from '@relevo/domain/statuses';
import { call, download } from './client';
import type { Download } from './download';

/** Keeps each queueing request well within the client's timeout. */
const PAYOUTS_PER_REQUEST = 5000;

const getPayoutPath = (payoutId: string): string => `/ops/payouts/${encodeURIComponent(payoutId)}`;
const getBatchPath = (batchId: string): string => `/ops/payout-batches/${encodeURIComponent(batchId)}`;

export const fetchPayoutOverview = (): Promise<PayoutOverview> => call('GET', '/ops/payouts/overview');

export const fetchOpsPayouts = (
  status: PayoutStatus | undefined,
  cursor: string | null,
): Promise<Page<OpsPayout>> => call('GET', '/ops/payouts', { query: { status, cursor } });

export const fetchOpsPayout = (payoutId: string): Promise<OpsPayoutDetail> =>
  call('GET', getPayoutPath(payoutId));

export const queueBookingPayouts = (bookingIds: string[]): Promise<PayoutTotal> =>
  call('POST', '/ops/payouts', { body: { bookingIds } });

export async function queueAllPayouts(): Promise<PayoutTotal> {
  const total = { payoutCount: 0, amountCents: 0 };
  let run: PayoutRun;
  do {
    run = await call('POST', '/ops/payouts', { body: { maxPayoutCount: PAYOUTS_PER_REQUEST } });
    total.payoutCount += run.payoutCount;
    total.amountCents += run.amountCents;
  } while (run.payoutCount === PAYOUTS_PER_REQUEST);
  return total;
}

export const recordPayoutOutcome = (payoutId: string, body: PayoutOutcomeInput): Promise<OpsPayoutDetail> =>
  call('POST', `${getPayoutPath(payoutId)}/outcome`, { body });

export const retryPayout = (payoutId: string, payoutEmail?: string): Promise<OpsPayoutDetail> =>
  call('POST', `${getPayoutPath(payoutId)}/retry`, { body: { payoutEmail } });

export const fetchBatches = (cursor: string | null): Promise<Page<PayoutBatch>> =>
  call('GET', '/ops/payout-batches', { query: { cursor } });

export const fetchBatch = (batchId: string): Promise<PayoutBatch> => call('GET', getBatchPath(batchId));

export const fetchBatchAttempts = (batchId: string, cursor: string | null): Promise<Page<PayoutAttempt>> =>
  call('GET', `${getBatchPath(batchId)}/attempts`, { query: { cursor } });

export const createBatch = (): Promise<PayoutBatch> => call('POST', '/ops/payout-batches');

export const downloadBatchCsv = (batchId: string): Promise<Download> =>
  download('GET', `${getBatchPath(batchId)}/csv`);

export const recordBatchOutcome = (batchId: string, body: OutcomeInput): Promise<PayoutBatch> =>
  call('POST', `${getBatchPath(batchId)}/outcome`, { body });
