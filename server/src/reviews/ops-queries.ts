import type { Page } from '@relevo/domain/api/common';
import type { OpsReview, OpsReviewDetail, ReviewQuery } from '@relevo/domain/api/reviews';
import { notFound } from '@relevo/domain/refusal';
import { readBooking } from '../bookings/booking-view';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { byInstant, readCursor, toPage } from '../http/paging';
import { selectWorkerSummary } from '../workers/worker-summary';
import { readReviewFacts, toReview } from './review-view';

/** Lists pending reviews oldest first, or answered reviews latest first. */
export async function listOpsReviews(db: Db, { tab, cursor, limit }: ReviewQuery): Promise<Page<OpsReview>> {
  const cursorKey = readCursor(byInstant, cursor);
  const isPending = tab === 'pending';
  const query = db
    .selectFrom('reviews')
    .selectAll()
    .select(selectWorkerSummary('reviews.userId'))
    .where('status', isPending ? '=' : '<>', 'pending');
  const rows = await readPageRows(query, {
    sortColumns: [isPending ? 'createdAt' : 'answeredAt', 'id'],
    direction: isPending ? 'asc' : 'desc',
    cursorKey,
    limit,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.answeredAt ?? row.createdAt, row.id],
    (row) => ({ ...toReview(row), worker: row.worker }),
  );
}

export async function readOpsReview(db: Db, reviewId: string): Promise<OpsReviewDetail> {
  const row = await db
    .selectFrom('reviews')
    .selectAll()
    .select(selectWorkerSummary('reviews.userId'))
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(notFound);
  const facts = await readReviewFacts(db, await readBooking(db, row.bookingId));
  return { ...toReview(row), worker: row.worker, ...facts };
}
