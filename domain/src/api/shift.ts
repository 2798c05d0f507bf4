import { z } from 'zod';
import { TIERS } from '../reputation';
import { ROLE_IDS } from '../roles';
import { SHIFT_STATUSES } from '../statuses';
import { id, instant } from './common';

export const site = z.object({
  id,
  name: z.string(),
  address: z.string(),
  areaLabel: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  instructions: z.string(),
});
export type Site = z.infer<typeof site>;

export const shift = z.object({
  id,
  siteId: id,
  roleId: z.enum(ROLE_IDS),
  startAt: instant,
  endAt: instant,
  breakMin: z.int(),
  rateCents: z.int(),
  currency: z.string(),
  headcount: z.int(),
  bookedCount: z.int(),
  minTier: z.enum(TIERS),
  status: z.enum(SHIFT_STATUSES),
  dressCode: z.string(),
  instructions: z.string(),
  postedBy: id,
  createdAt: instant,
  /** Rises with every change, bookings included. */
  version: z.int(),
  site,
  estimatedCents: z.int(),
});
export type Shift = z.infer<typeof shift>;
