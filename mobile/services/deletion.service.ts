import type { User } from '@relevo/domain/api/user';
import { call } from './client';

export const requestDeletion = (): Promise<User> => call('POST', '/me/deletion');

export const withdrawDeletion = (): Promise<User> => call('DELETE', '/me/deletion');
