import type { Page } from '@relevo/domain/api/common';
import type { DeviceToken, Notice, NoticeFilter } from '@relevo/domain/api/notices';
import { call } from './client';

export const fetchNotices = (filter: NoticeFilter, cursor: string | null): Promise<Page<Notice>> =>
  call('GET', '/notices', { query: { filter, cursor } });

export const markNoticeRead = (noticeId: string): Promise<unknown> =>
  call('POST', `/notices/${noticeId}/read`);

export const markAllNoticesRead = (): Promise<unknown> => call('POST', '/notices/read');

export const saveDeviceToken = (body: DeviceToken): Promise<unknown> =>
  call('POST', '/me/device-token', { body });
