import { codeEntry, codeRequest, signIn, signInOptions } from '@relevo/domain/api/auth';
import { done } from '@relevo/domain/api/common';
import type { Routes } from '../http/routes';
import { enterCode } from './enter-code';
import { limitNetwork } from './network-limit';
import { sendCode } from './send-code';
import { closeSession } from './sessions';

export const authRoutes: Routes = (api, ctx) => {
  api.get(
    '/auth/options',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether sign-in by phone is offered', response: { 200: signInOptions } },
    },
    async () => ({ phone: ctx.sms !== undefined }),
  );

  api.post(
    '/auth/otp/request',
    {
      config: { access: 'public' },
      schema: { summary: 'Send a one-time code', body: codeRequest, response: { 200: done } },
    },
    async ({ body, ip, locale }) => {
      await limitNetwork(ctx, 'request', ip);
      await sendCode(ctx, body.contact, locale);
      return {};
    },
  );

  api.post(
    '/auth/otp/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Trade a code for a token', body: codeEntry, response: { 200: signIn } },
    },
    async ({ body, ip, locale }) => {
      await limitNetwork(ctx, 'verify', ip);
      return enterCode(ctx, body.contact, body.code, locale);
    },
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'account' }, schema: { summary: 'Revoke this token', response: { 200: done } } },
    async ({ viewer }) => {
      await closeSession(ctx, viewer.sessionId);
      return {};
    },
  );
};
