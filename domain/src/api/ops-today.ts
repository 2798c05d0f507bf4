import { z } from 'zod';
import { ATTENDANCE_FILTERS, WORK_QUEUES } from '../ops-today';
import { pageQuery } from './common';

export const todaySummarySchema = z.object({
  attendanceCounts: z.record(z.enum(ATTENDANCE_FILTERS), z.int()),
  inProgressShiftCount: z.int(),
  unfilledSpotCount: z.int(),
});
export type TodaySummary = z.infer<typeof todaySummarySchema>;

export const attendanceQuerySchema = pageQuery.extend({ state: z.enum(ATTENDANCE_FILTERS) });
export type AttendanceQuery = z.infer<typeof attendanceQuerySchema>;

export const waitingCountQuerySchema = z.object({ queue: z.enum(WORK_QUEUES) });

export const waitingCountSchema = z.object({ waitingCount: z.int() });
export type WaitingCount = z.infer<typeof waitingCountSchema>;

export const directoryCountsSchema = z.object({ workerCount: z.int(), siteCount: z.int() });
export type DirectoryCounts = z.infer<typeof directoryCountsSchema>;
