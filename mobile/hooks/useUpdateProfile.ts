import type { ProfileUpdate } from '@relevo/domain/api/profile';
import type { User } from '@relevo/domain/api/user';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateProfile } from '@/services/profile.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { refreshUser, useAccount } from '@/state/session';

async function cacheUpdatedUser(user: User): Promise<void> {
  // The response can arrive after sign-out.
  if (useAccount.getState().user?.id !== user.id) return;
  const wasFetching = queryClient.isFetching({ queryKey: ['me'], exact: true }) > 0;
  // A GET /me that started before the update would overwrite it with stale values.
  await queryClient.cancelQueries({ queryKey: ['me'], exact: true });
  queryClient.setQueryData<User>(['me'], (cached) => ({ ...cached, ...user }));
  refreshUser(user);
  // Only GET /me returns the unread notice count, so a cancelled request is repeated.
  if (wasFetching) void refreshTopics('me');
}

/** PATCH /me. Updates share a mutation scope, so they reach the server in the order they were made. */
export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdate> {
  return useMutation({ mutationFn: updateProfile, onSuccess: cacheUpdatedUser, scope: { id: 'profile' } });
}
