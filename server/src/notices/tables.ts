import type { NoticeEvent } from '@relevo/domain/notice-events';
import type { Generated, GeneratedAlways } from 'kysely';

/** `contact` is an e-mail or an SMS to the sign-in contact. */
export type DeliveryChannel = 'contact' | 'push';

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    kind: NoticeEvent['kind'];
    values: NoticeEvent['values'];
    createdAt: Date;
    readAt: Date | null;
    isEnqueued: Generated<boolean>;
  };
  deviceTokens: { token: string; userId: string; sessionId: string; platform: string };
  noticeDeliveries: {
    id: GeneratedAlways<number>;
    noticeId: string;
    channel: DeliveryChannel;
    deviceToken: string | null;
    attemptCount: Generated<number>;
    dueAt: Date;
  };
  bookingReminders: { startAt: Date; bookingId: string; kind: 'reminder_day' | 'reminder_soon' };
  shiftAlertCursors: { userId: string; checkedThrough: Date; nextCheckAt: Date };
}
