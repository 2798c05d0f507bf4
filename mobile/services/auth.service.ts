import type { SignIn, SignInOptions } from '@relevo/domain/api/auth';
import { call } from './client';

export const fetchSignInOptions = (): Promise<SignInOptions> => call('GET', '/auth/options');

export const requestCode = (contact: string): Promise<unknown> =>
  call('POST', '/auth/otp/request', { body: { contact } });

export const verifyCode = (contact: string, code: string): Promise<SignIn> =>
  call('POST', '/auth/otp/verify', { body: { contact, code } });

/** `token` defaults to the current session's. */
export const revokeToken = (token?: string): Promise<unknown> => call('POST', '/auth/sign-out', { token });
