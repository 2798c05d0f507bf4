import type { User } from './api/user';
import { opsOnly, profileRequired } from './refusal';

/** Who may call a route: anyone, anyone signed in, someone with a finished profile, or operations. */
export type Access = 'public' | 'account' | 'worker' | 'ops';

type AccountFlags = Pick<User, 'isOps' | 'hasProfile'>;

/** Throws 403 unless the signed-in `user` may call a route that requires `access`. */
export function assertAccess(access: Access | undefined, user: AccountFlags): void {
  if (access === 'ops' && !user.isOps) throw opsOnly();
  if (access === 'worker' && !user.hasProfile) throw profileRequired();
}

export function needsProfileSetup(user: AccountFlags): boolean {
  return !user.hasProfile && !user.isOps;
}
