import { z } from 'zod';
import { validatePayoutEmail } from '../fields/email';
import { validateName, validatePostcode, validateRadius } from '../fields/profile';
import { WHOLE_WEEK } from '../week';
import { LOCALES } from '../wording';
import { ruled } from './common';

export const postcodeLocationSchema = z.object({
  postcode: z.string(),
  /** City and state, for example "Chicago, IL". */
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type PostcodeLocation = z.infer<typeof postcodeLocationSchema>;

export const postcodeParamsSchema = z.object({ postcode: z.string() });

/** Unlisted keys such as `isOps` are stripped. The handler validates `dob`, which needs the current time. */
export const profileUpdateSchema = z
  .object({
    name: ruled(z.string(), validateName),
    dob: z.string().trim(),
    postcode: ruled(z.string(), validatePostcode),
    radiusKm: ruled(z.number(), validateRadius),
    payoutEmail: ruled(z.string(), validatePayoutEmail),
    locale: z.enum(LOCALES),
    weekMask: z.int().min(0).max(WHOLE_WEEK),
    shiftAlerts: z.boolean(),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
