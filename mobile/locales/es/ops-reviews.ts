import type { opsReviews as english } from '../en/ops-reviews';
import type { Translation } from '../translation';

export const opsReviews: Translation<typeof english> = {};
