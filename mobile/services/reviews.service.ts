import type { BookingReviewsResponse, Review, ReviewRequest } from '@relevo/domain/api/reviews';
import { call } from './client';

export const fetchBookingReviews = (bookingId: string): Promise<BookingReviewsResponse> =>
  call('GET', `/bookings/${bookingId}/reviews`);

export const requestReview = (bookingId: string, body: ReviewRequest): Promise<Review> =>
  call('POST', `/bookings/${bookingId}/reviews`, { body });
