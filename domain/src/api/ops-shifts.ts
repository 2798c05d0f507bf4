import { z } from 'zod';
import {
  validateBreakMinutes,
  validateDressCode,
  validateHeadcount,
  validateInstructions,
  validateRateCents,
  validateRosterMessage,
  validateTimeOfDay,
} from '../fields/shift';
import { checkReason } from '../fields/text';
import { TIERS } from '../reputation';
import { ROLE_IDS } from '../roles';
import { SHIFT_STATUSES } from '../statuses';
import { booking } from './booking';
import { calendarDate, id, pageQuery, ruled } from './common';
import { shift } from './shift';
import { workerSummary } from './user';

const shiftFieldsSchema = z.object({
  siteId: id,
  roleId: z.enum(ROLE_IDS),
  date: calendarDate,
  start: ruled(z.string(), validateTimeOfDay),
  end: ruled(z.string(), validateTimeOfDay),
  breakMin: ruled(z.number(), validateBreakMinutes),
  rateCents: ruled(z.number(), validateRateCents),
  headcount: ruled(z.number(), validateHeadcount),
  minTier: z.enum(TIERS),
  dressCode: ruled(z.string(), validateDressCode).optional(),
  instructions: ruled(z.string(), validateInstructions).optional(),
});

export const shiftPostingSchema = shiftFieldsSchema.extend({
  /** Posts one shift on each of these ISO weekdays from `date` to `repeatUntil`, inclusive. */
  repeatWeekdays: z.array(z.int().min(1).max(7)).max(7).optional(),
  repeatUntil: calendarDate.optional(),
});
export type ShiftPosting = z.infer<typeof shiftPostingSchema>;

export const postingHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});

/** The first shift of a posting, and the ids of all of them in date order. */
export const postedShiftSchema = shift.extend({ shiftIds: z.array(id) });
export type PostedShift = z.infer<typeof postedShiftSchema>;

export const shiftPatchSchema = shiftFieldsSchema
  .extend({
    /** The `revision` that the editor loaded. A different stored value rejects the edit. */
    revision: z.int(),
  })
  .partial();
export type ShiftPatch = z.infer<typeof shiftPatchSchema>;

export const shiftCancellationSchema = z.object({ reason: ruled(z.string(), checkReason) });

export const rosterMessageSchema = z.object({ message: ruled(z.string(), validateRosterMessage) });

export const rosterMessageResultSchema = z.object({ recipientCount: z.int() });
export type RosterMessageResult = z.infer<typeof rosterMessageResultSchema>;

const shiftFilterSchema = z.object({
  /** The start date at the site. */
  date: calendarDate.optional(),
  siteId: id.optional(),
  status: z.enum([...SHIFT_STATUSES, 'in_progress', 'unfilled']).optional(),
});
export type ShiftFilter = z.infer<typeof shiftFilterSchema>;

export const shiftListQuerySchema = pageQuery.extend(shiftFilterSchema.shape);
export type ShiftListQuery = z.infer<typeof shiftListQuerySchema>;

export const rosterEntrySchema = booking.extend({ worker: workerSummary });
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const opsShiftSchema = shift.extend({
  /** Incremented by each edit. Unlike `version`, bookings do not change it. */
  revision: z.int(),
  cancelReason: z.string().nullable(),
  roster: z.array(rosterEntrySchema),
  /** The first workers on the waitlist, in order. */
  waitlist: z.array(workerSummary),
  waitlistCount: z.int(),
});
export type OpsShift = z.infer<typeof opsShiftSchema>;

export const reachQuerySchema = shiftFieldsSchema.pick({ siteId: true, roleId: true });
export type ReachQuery = z.infer<typeof reachQuerySchema>;

/** For each minimum tier, the number of workers whose feed would list the shift. */
export const reachSchema = z.record(z.enum(TIERS), z.int());
export type Reach = z.infer<typeof reachSchema>;
