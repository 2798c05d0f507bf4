import type { Account } from '@relevo/domain/api/account';
import type { PostcodeLocation, ProfileUpdate } from '@relevo/domain/api/profile';
import type { User } from '@relevo/domain/api/user';
import { hasCode } from './api-error';
import { call } from './client';

export const fetchMe = (): Promise<Account> => call('GET', '/me');

export const updateProfile = (update: ProfileUpdate): Promise<User> => call('PATCH', '/me', { body: update });

/** Returns null when the server does not know `postcode`. */
export async function fetchPostcode(postcode: string): Promise<PostcodeLocation | null> {
  try {
    return await call('GET', `/postcodes/${postcode}`);
  } catch (error) {
    if (hasCode(error, 'not_found')) return null;
    throw error;
  }
}
