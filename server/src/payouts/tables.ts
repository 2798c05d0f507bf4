import type { PayoutStatus } from '@relevo/domain/statuses';
import type { Generated } from 'kysely';

export interface PayoutTables {
  payouts: {
    id: Generated<string>;
    userId: string;
    amountCents: number;
    status: Generated<PayoutStatus>;
    providerRef: string | null;
    failureReason: string | null;
    createdAt: Date;
    paidAt: Date | null;
  };
  payLines: {
    id: Generated<string>;
    userId: string;
    bookingId: string;
    kind: 'shift' | 'correction';
    minutes: number;
    amountCents: number;
    payoutId: string | null;
    createdAt: Date;
  };
}
