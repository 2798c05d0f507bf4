import type { LedgerReason } from '@relevo/domain/reputation';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ReputationTables {
  reliabilityLedger: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    bookingId: string;
    reason: LedgerReason;
    change: number;
    reliabilityAfter: number;
    createdAt: Date;
  };
}
