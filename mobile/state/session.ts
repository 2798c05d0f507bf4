import type { User } from '@relevo/domain/api/user';
import { create } from 'zustand';
import { clearDocumentCache } from '@/device/document-cache';
import { forgetToken, saveToken, readToken } from '@/device/token-store';
import { queryClient } from './query-client';
import { clearPersonalStores, personalStore } from './stores';

interface Account {
  user: User | null;
  /** An operations account that is also a worker's is looking at the worker's screens. */
  asWorker: boolean;
}

export const useAccount = personalStore<Account>('account', { user: null, asWorker: false });

// iOS keeps the secure store through a reinstall but not our files, so a token counts only beside its account.
export const useSession = create<{ token: string | null }>(() => ({
  token: useAccount.getState().user && readToken(),
}));

function clearAccountData(): void {
  queryClient.clear();
  clearPersonalStores();
  clearDocumentCache();
}

export async function startSession(token: string, user: User): Promise<void> {
  await saveToken(token);
  // Another account's files remain when its token was lost without a sign-out, as after restoring a backup.
  const previousUser = useAccount.getState().user;
  if (previousUser && previousUser.id !== user.id) clearAccountData();
  useAccount.setState({ user });
  useSession.setState({ token });
}

/** Takes a newer copy of the signed-in user. An answer that arrives after sign-out is dropped. */
export function refreshUser(user: User): void {
  if (useAccount.getState().user?.id === user.id) useAccount.setState({ user });
}

/** Forgets everything that this device knows about the person. */
export async function endSession(): Promise<void> {
  useSession.setState({ token: null });
  clearAccountData();
  await forgetToken();
}
