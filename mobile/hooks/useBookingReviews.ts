import type { BookingReviewsResponse, Review, ReviewRequest } from '@relevo/domain/api/reviews';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchBookingReviews, requestReview } from '@/services/reviews.service';
import { refreshTopics } from '@/state/query-client';

export function useBookingReviews(
  bookingId: string,
  { enabled = true } = {},
): UseQueryResult<BookingReviewsResponse> {
  return useQuery({
    queryKey: ['reviews', bookingId],
    queryFn: () => fetchBookingReviews(bookingId),
    enabled,
  });
}

export function useRequestReview(bookingId: string): UseMutationResult<Review, Error, ReviewRequest> {
  return useMutation({
    mutationFn: (request) => requestReview(bookingId, request),
    onSuccess: () => void refreshTopics('reviews'),
  });
}
