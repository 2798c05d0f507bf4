import { z } from 'zod';
import { checkReason, textRule } from '../fields/text';
import { ROLE_IDS } from '../roles';
import { VERIFICATION_STATUSES } from '../statuses';
import { id, idParams, pageQuery, ruled } from './common';
import { user } from './user';

export const workerSearchQuerySchema = pageQuery.extend({
  search: ruled(z.string(), textRule({ max: 254 })).default(''),
});
export type WorkerSearchQuery = z.infer<typeof workerSearchQuerySchema>;

const workerRoleSchema = z.object({
  verificationId: id,
  roleId: z.enum(ROLE_IDS),
  status: z.enum(VERIFICATION_STATUSES),
  reason: z.string().nullable(),
});

/** Omits the coordinates, birth date and preferences, which this screen does not need. */
export const workerDetailSchema = user
  .pick({
    id: true,
    authId: true,
    name: true,
    town: true,
    radiusKm: true,
    payoutEmail: true,
    locale: true,
    reliability: true,
    tier: true,
    ratingAvg: true,
    ratingCount: true,
    completedCount: true,
    deletionRequestedAt: true,
    createdAt: true,
  })
  .extend({ roles: z.array(workerRoleSchema) });
export type WorkerDetail = z.infer<typeof workerDetailSchema>;

export const workerRoleParamsSchema = idParams.extend({ roleId: z.enum(ROLE_IDS) });

export const roleRevocationSchema = z.object({ reason: ruled(z.string(), checkReason) });
