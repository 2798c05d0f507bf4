import type { NoticeEvent } from '@relevo/domain/notice-events';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    kind: NoticeEvent['kind'];
    values: NoticeEvent['values'];
    createdAt: Date;
    readAt: Date | null;
  };
  deviceTokens: { token: string; userId: string; sessionId: string; platform: string };
}
