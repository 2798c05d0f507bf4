import type { ReviewStatus, ReviewSubject } from '@relevo/domain/reviews/types';
import type { Generated, Selectable } from 'kysely';

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    bookingId: string;
    userId: string;
    subject: ReviewSubject;
    message: string;
    status: Generated<ReviewStatus>;
    answer: string | null;
    answeredBy: string | null;
    answeredAt: Date | null;
    restoredReliability: Generated<number>;
    addedMinutes: Generated<number>;
    addedCents: Generated<number>;
    createdAt: Date;
  };
}

export type ReviewRow = Selectable<ReviewTables['reviews']>;
