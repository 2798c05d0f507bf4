import { z } from 'zod';
import { user } from './user';

/** The GET /me response. It includes the unread count so that the bell needs no request of its own. */
export const accountSchema = user.extend({ unreadNoticeCount: z.int() });
export type Account = z.infer<typeof accountSchema>;
