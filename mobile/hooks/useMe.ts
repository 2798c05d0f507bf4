import type { User } from '@relevo/domain/api/user';
import { useState } from 'react';
import { useAccount } from '@/state/session';

/** The signed-in user. A screen that is on its way out after sign-out keeps the last one that it saw. */
export function useMe(): User {
  const user = useAccount((account) => account.user);
  const [last, setLast] = useState(user);
  if (user && user !== last) setLast(user);
  const shown = user ?? last;
  if (!shown) throw new Error('useMe is for signed-in screens');
  return shown;
}
