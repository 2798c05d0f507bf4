import type { User } from '@relevo/domain/api/user';
import { call } from './client';

export const fetchMe = (): Promise<User> => call('GET', '/me');
