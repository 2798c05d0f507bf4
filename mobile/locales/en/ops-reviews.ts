export const opsReviews = {};
