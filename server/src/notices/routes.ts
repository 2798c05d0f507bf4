import { parseAcceptLanguage } from '@relevo/domain/accept-language';
import { done, idParams, pageOf } from '@relevo/domain/api/common';
import { deviceTokenSchema, noticeQuerySchema, noticeSchema } from '@relevo/domain/api/notices';
import { preferredLocale } from '@relevo/domain/wording';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { saveDeviceToken } from './device-tokens';
import { listNotices, markAllNoticesRead, markNoticeRead } from './inbox';

export const registerNoticeRoutes: Routes = (api, ctx) => {
  api.get(
    '/notices',
    {
      config: { access: 'account' },
      schema: {
        summary: "Notices, newest first, in the Accept-Language or else the profile's language",
        querystring: noticeQuerySchema,
        response: { 200: pageOf(noticeSchema) },
      },
    },
    ({ viewer, query, headers }) => {
      const languageTags = parseAcceptLanguage(headers['accept-language']);
      const locale = preferredLocale([...languageTags, viewer.user.locale]);
      return listNotices(ctx.db, viewer.user.id, query, locale);
    },
  );

  api.post(
    '/notices/read',
    {
      config: { access: 'account' },
      schema: { summary: 'Mark every notice as read', response: { 200: done } },
    },
    async ({ viewer }) => {
      await markAllNoticesRead(ctx, viewer.user.id);
      return {};
    },
  );

  api.post(
    '/notices/:id/read',
    {
      config: { access: 'account' },
      schema: { summary: 'Mark one notice as read', params: idParams, response: { 200: done } },
    },
    async ({ viewer, params }) => {
      await markNoticeRead(ctx, viewer.user.id, params.id);
      return {};
    },
  );

  api.post(
    '/me/device-token',
    {
      config: { access: 'account' },
      schema: { summary: "Store this device's push token", body: deviceTokenSchema, response: { 200: done } },
    },
    async ({ viewer, body }) => {
      await transact(ctx, (tx) => saveDeviceToken(tx, viewer, body));
      return {};
    },
  );
};
