import { z } from 'zod';
import { MAX_RADIUS_KM } from '../fields/profile';
import { INDUSTRIES } from '../roles';
import { bookingStateSchema } from './booking-state';
import { calendarDate, instant, normalizeDegrees, pageOf, pageQuery } from './common';
import { shift } from './shift';

/** Query values are strings. A blank one counts as absent, where coercion alone would make it 0. */
const allowBlank = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> =>
  z.preprocess((value) => (String(value).trim() === '' ? undefined : value), schema.optional()).optional();

const searchAreaShape = {
  lat: allowBlank(z.coerce.number().min(-90).max(90).overwrite(normalizeDegrees)),
  lng: allowBlank(z.coerce.number().min(-180).max(180).overwrite(normalizeDegrees)),
  radiusKm: allowBlank(z.coerce.number().min(1).max(MAX_RADIUS_KM)),
};

function hasCompletePoint({ lat, lng }: { lat?: number; lng?: number }): boolean {
  return (lat === undefined) === (lng === undefined);
}

const INCOMPLETE_POINT_ISSUE = {
  path: ['lat'],
  params: { wording: { en: 'Send lat and lng together.', es: 'Envía lat y lng juntos.' } },
};

export const searchAreaQuerySchema = z
  .object(searchAreaShape)
  .refine(hasCompletePoint, INCOMPLETE_POINT_ISSUE);

export const feedFiltersQuerySchema = searchAreaQuerySchema.safeExtend({
  industry: allowBlank(z.enum(INDUSTRIES)),
  from: allowBlank(calendarDate),
  to: allowBlank(calendarDate),
  minRate: allowBlank(z.coerce.number().pipe(z.int32().min(0))),
  fitsWeek: allowBlank(z.stringbool()),
});

export const feedPageQuerySchema = feedFiltersQuerySchema.safeExtend(pageQuery.shape);
export type FeedPageQuery = z.infer<typeof feedPageQuerySchema>;

const feedShiftSchema = shift.extend({ distanceKm: z.number() });
export type FeedShift = z.infer<typeof feedShiftSchema>;

export const feedPageSchema = pageOf(feedShiftSchema);

export const shiftDetailSchema = feedShiftSchema.extend(bookingStateSchema.shape);
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const dayCountsSchema = z.object({
  /** One item for each date at the site that has a visible shift, in date order. */
  items: z.array(z.object({ date: z.iso.date(), shiftCount: z.int() })),
  /** Pulses with a later `changedAt` are not reflected in the counts. */
  countedAt: instant,
});
export type DayCounts = z.infer<typeof dayCountsSchema>;
export type DayCount = DayCounts['items'][number];

const nearbySummaryRowSchema = shift
  .pick({ roleId: true, minTier: true })
  .extend({ shiftCount: z.int(), minRateCents: z.int(), maxRateCents: z.int() });
export type NearbySummaryRow = z.infer<typeof nearbySummaryRowSchema>;

export const nearbySummarySchema = pageOf(nearbySummaryRowSchema);
