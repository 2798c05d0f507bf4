import { z } from 'zod';
import { TIERS } from '../reputation';
import { ROLE_IDS } from '../roles';
import { LOCALES } from '../wording';
import { id, instant } from './common';

export const user = z.object({
  id,
  /** The sign-in contact: an e-mail address or a phone number. */
  authId: z.string(),
  isOps: z.boolean(),
  /** False until Profile setup is saved. */
  hasProfile: z.boolean(),
  name: z.string().nullable(),
  dob: z.string().nullable(),
  postcode: z.string().nullable(),
  /** "Chicago, IL" */
  town: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  radiusKm: z.int(),
  payoutEmail: z.string().nullable(),
  locale: z.enum(LOCALES),
  /** "My week": one bit per weekday and part of day. */
  weekMask: z.int(),
  shiftAlerts: z.boolean(),
  /** The roles that the worker is verified for. */
  roleIds: z.array(z.enum(ROLE_IDS)),
  reliability: z.int(),
  tier: z.enum(TIERS),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  completedCount: z.int(),
  deletionRequestedAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

/** A worker as operations see them in a list. The name is null once the account is anonymised. */
export const workerSummary = user.pick({ id: true, authId: true, name: true, tier: true, reliability: true });
export type WorkerSummary = z.infer<typeof workerSummary>;
