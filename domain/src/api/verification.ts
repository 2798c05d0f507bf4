import { z } from 'zod';
import { DOCUMENT_CONTENT_TYPES } from '../documents';
import { checkReason } from '../fields/text';
import { INDUSTRIES, ROLE_IDS } from '../roles';
import { VERIFICATION_STATUSES } from '../statuses';
import { id, instant, ruled } from './common';
import { user, workerSummary } from './user';

const documentSchema = z.object({
  id,
  /** An API path that requires the bearer header. */
  url: z.string(),
  fileName: z.string(),
  contentType: z.enum(DOCUMENT_CONTENT_TYPES),
  sizeBytes: z.int(),
});
export type VerificationDocument = z.infer<typeof documentSchema>;

export const verificationSchema = z.object({
  id,
  userId: id,
  roleId: z.enum(ROLE_IDS),
  status: z.enum(VERIFICATION_STATUSES).exclude(['none']),
  answers: z.record(z.string(), z.boolean()),
  reason: z.string().nullable(),
  documentUrls: z.array(z.string()),
  documents: z.array(documentSchema),
  updatedAt: instant,
});
export type Verification = z.infer<typeof verificationSchema>;

export const roleSchema = z.object({
  id: z.enum(ROLE_IDS),
  industry: z.enum(INDUSTRIES),
  name: z.string(),
  requirements: z.array(z.string()),
  minDocumentCount: z.int(),
  questions: z.array(z.object({ id: z.string(), text: z.string() })),
  status: z.enum(VERIFICATION_STATUSES),
  /** The caller's latest request. Null when `status` is `none`. */
  verification: verificationSchema.nullable(),
});
export type Role = z.infer<typeof roleSchema>;

/** The multipart body after parsing. On the wire, `answers` is JSON text. */
export const verificationRequestSchema = z.object({
  roleId: z.enum(ROLE_IDS),
  answers: z.record(z.string(), z.boolean()),
  documents: z.array(z.file()).default([]),
});
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

export const queuedVerificationSchema = verificationSchema.extend({ worker: workerSummary });
export type QueuedVerification = z.infer<typeof queuedVerificationSchema>;

export const verificationDetailSchema = verificationSchema.extend({
  worker: workerSummary.extend(user.pick({ dob: true, town: true, roleIds: true }).shape),
});
export type VerificationDetail = z.infer<typeof verificationDetailSchema>;

export const verificationDecisionSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approved') }),
  z.object({ decision: z.literal('rejected'), reason: ruled(z.string(), checkReason).prefault('') }),
]);
export type VerificationDecision = z.infer<typeof verificationDecisionSchema>;
