export const REVIEW_SUBJECTS = ['hours', 'penalty', 'check_in'] as const;
export type ReviewSubject = (typeof REVIEW_SUBJECTS)[number];

export const REVIEW_STATUSES = ['pending', 'upheld', 'declined'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export const REVIEW_WINDOW_DAYS = 7;
