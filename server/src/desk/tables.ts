import type { HistoryEvent } from '@relevo/domain/history-events';
import type { Generated, GeneratedAlways } from 'kysely';

export interface DeskTables {
  history: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    actorId: string | null;
    action: HistoryEvent['action'];
    shiftId: string | null;
    bookingId: string | null;
    workerId: string | null;
    details: HistoryEvent['details'];
    note: string | null;
    createdAt: Date;
  };
}
