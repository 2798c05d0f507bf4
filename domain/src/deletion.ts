import { DAY_MS, shifted, type Instant } from './time';

export const DELETION_GRACE_DAYS = 30;
export const DELETION_GRACE_MS = DELETION_GRACE_DAYS * DAY_MS;

export const getAnonymisationTime = (requestedAt: Instant): Date => shifted(requestedAt, DELETION_GRACE_MS);
