export const UNFILLED_WINDOW_HOURS = 48;

/** Summary counts stop at this value, which bounds their cost. The app displays it as "999+". */
export const SUMMARY_COUNT_LIMIT = 1000;

export const ATTENDANCE_FILTERS = ['checked_in', 'late', 'missing'] as const;
export type AttendanceFilter = (typeof ATTENDANCE_FILTERS)[number];

export const WORK_QUEUES = ['verifications', 'timesheets', 'reviews', 'payouts'] as const;
export type WorkQueue = (typeof WORK_QUEUES)[number];
