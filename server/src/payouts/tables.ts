import type { PayLineKind, PayoutChannel } from '@relevo/domain/payouts';
import type { PayoutStatus } from '@relevo/domain/statuses';
import type { Wording } from '@relevo/domain/wording';
import type { Generated, GeneratedAlways } from 'kysely';

export interface PayoutTables {
  payouts: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    runId: string | null;
    amountCents: number;
    status: Generated<PayoutStatus>;
    attemptId: string | null;
    providerRef: string | null;
    failureReason: Wording | null;
    createdAt: Date;
    paidAt: Date | null;
  };
  payoutBatches: {
    id: Generated<string>;
    batchNumber: GeneratedAlways<number>;
    exportedBy: string;
    payoutCount: GeneratedAlways<number>;
    amountCents: GeneratedAlways<number>;
    createdAt: Date;
  };
  payoutAttempts: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    payoutId: string;
    channel: PayoutChannel;
    batchId: string | null;
    payeeName: string;
    payeeEmail: string;
    amountCents: number;
    status: Generated<PayoutStatus>;
    providerRef: string | null;
    failureReason: Wording | null;
    recordedBy: string | null;
    lastCalledAt: Date | null;
    createdAt: Date;
  };
  payoutPayees: { userId: string; name: string; email: string };
  payLines: {
    id: Generated<string>;
    userId: string;
    bookingId: string;
    kind: PayLineKind;
    minutes: number;
    amountCents: number;
    payoutId: string | null;
    createdAt: Date;
  };
}
