import { z } from 'zod';
import type { NoticeKind } from '../notice-events';
import { NOTICE_TEMPLATES } from '../notices/format-notice';
import { id, instant, pageQuery } from './common';

export const noticeSchema = z.object({
  id,
  kind: z.enum(Object.keys(NOTICE_TEMPLATES) as NoticeKind[]),
  title: z.string(),
  body: z.string(),
  /** The app path of the screen that the notice opens. */
  link: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeQuerySchema = pageQuery.extend({ filter: z.enum(['all', 'unread']).default('all') });
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;
export type NoticeFilter = NoticeQuery['filter'];

const printableAsciiSchema = z
  .string()
  .trim()
  .regex(/^[ -~]+$/);

export const deviceTokenSchema = z.object({
  token: printableAsciiSchema.max(2000),
  platform: printableAsciiSchema.max(20).toLowerCase(),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
