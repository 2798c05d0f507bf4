import { z } from 'zod';
import { validateInstructions } from '../fields/shift';
import { validateAreaLabel, validateSiteAddress, validateSiteName, validateTimeZone } from '../fields/site';
import { textRule } from '../fields/text';
import { normalizeDegrees, pageQuery, ruled } from './common';
import { site } from './shift';

export const opsSiteSchema = site.extend({ isArchived: z.boolean() });
export type OpsSite = z.infer<typeof opsSiteSchema>;

export const newSiteSchema = z.object({
  name: ruled(z.string(), validateSiteName),
  address: ruled(z.string(), validateSiteAddress),
  areaLabel: ruled(z.string(), validateAreaLabel),
  lat: z.number().min(-90).max(90).overwrite(normalizeDegrees),
  lng: z.number().min(-180).max(180).overwrite(normalizeDegrees),
  instructions: ruled(z.string(), validateInstructions).optional(),
  /** Defaults to the zone at `lat` and `lng`. */
  timeZone: ruled(z.string().max(64), validateTimeZone).optional(),
});
export type NewSite = z.infer<typeof newSiteSchema>;

export const sitePatchSchema = newSiteSchema.extend({ isArchived: z.boolean() }).partial();
export type SitePatch = z.infer<typeof sitePatchSchema>;

export const siteListQuerySchema = pageQuery.extend({
  search: ruled(z.string(), textRule({ max: 100 })).optional(),
  isArchived: z.stringbool().default(false),
});
export type SiteListQuery = z.infer<typeof siteListQuerySchema>;
