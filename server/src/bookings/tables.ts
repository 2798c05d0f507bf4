import type { BookingStatus, CancelCause } from '@relevo/domain/statuses';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    shiftId: string;
    userId: string;
    status: Generated<BookingStatus>;
    startAt: Date;
    endAt: Date;
    bookedAt: Date;
    cancelledAt: Date | null;
    cancelCause: CancelCause | null;
    freeCancel: Generated<boolean>;
    checkInAt: Date | null;
    checkInDistanceM: number | null;
    checkInAccuracyM: number | null;
    checkOutAt: Date | null;
    autoSubmitted: Generated<boolean>;
    attendanceReason: string | null;
    settledAt: Date | null;
    approvedMinutes: number | null;
    approvalReason: string | null;
    rating: number | null;
    payCents: number | null;
  };
  waitlistEntries: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    shiftId: string;
    userId: string;
    joinedAt: Date;
    alertedAt: Date | null;
  };
}
