import { z } from 'zod';
import { accept } from '../fields/checked';
import { validateTimeOfDay } from '../fields/shift';
import { checkOptionalReason, checkReason } from '../fields/text';
import { validateApprovedMinutes, validateRating } from '../fields/timesheet';
import { MAX_BULK_APPROVALS, TIMESHEET_FLAGS } from '../timesheet';
import { bookingDetailSchema } from './attendance';
import { id, pageQuery, ruled } from './common';
import { workerSummary } from './user';

export const timesheetSchema = bookingDetailSchema.extend({
  worker: workerSummary,
  flags: z.array(z.enum(TIMESHEET_FLAGS)),
  workedMinutes: z.int(),
});
export type Timesheet = z.infer<typeof timesheetSchema>;

export const timesheetQuerySchema = pageQuery.extend({
  tab: z.enum(['waiting', 'settled']).default('waiting'),
});
export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>;
export type TimesheetTab = TimesheetQuery['tab'];

const ratingSchema = ruled(z.number(), validateRating);

export const approvalRequestSchema = z.object({
  minutes: ruled(z.number(), validateApprovedMinutes),
  rating: ratingSchema,
  reason: ruled(z.string(), checkOptionalReason).default(''),
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const bulkApprovalRequestSchema = z.object({
  bookingIds: z.array(id).min(1).max(MAX_BULK_APPROVALS),
  rating: ratingSchema,
});
export type BulkApprovalRequest = z.infer<typeof bulkApprovalRequestSchema>;

export const bulkApprovalResultSchema = z.object({
  approvedIds: z.array(id),
  skipped: z.array(z.object({ bookingId: id, code: z.string(), message: z.string() })),
});
export type BulkApprovalResult = z.infer<typeof bulkApprovalResultSchema>;

const optionalTimeSchema = ruled(z.string(), (text) =>
  text.trim() === '' ? accept('') : validateTimeOfDay(text),
).default('');

export const attendanceRequestSchema = z.object({
  /** HH:mm at the site. Required unless the booking already has a check-in. */
  checkIn: optionalTimeSchema,
  /** HH:mm at the site. Omitted, the worker stays on shift. */
  checkOut: optionalTimeSchema,
  reason: ruled(z.string(), checkReason),
});
export type AttendanceRequest = z.infer<typeof attendanceRequestSchema>;
