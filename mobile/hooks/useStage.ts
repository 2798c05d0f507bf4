import type { User } from '@relevo/domain/api/user';
import { useAccount, useSession } from '@/state/session';

/** Which set of screens shows. It follows from the session, so no screen navigates between them. */
export type Stage = 'signedOut' | 'setup' | 'worker' | 'desk';

function stageOf(token: string | null, { user, asWorker }: { user: User | null; asWorker: boolean }): Stage {
  if (!token || !user) return 'signedOut';
  if (user.isOps && !(asWorker && user.hasProfile)) return 'desk';
  return user.hasProfile ? 'worker' : 'setup';
}

export const currentStage = (): Stage => stageOf(useSession.getState().token, useAccount.getState());

export function useStage(): Stage {
  const token = useSession((session) => session.token);
  return useAccount((account) => stageOf(token, account));
}
