import type { User } from '@relevo/domain/api/user';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestDeletion, withdrawDeletion } from '@/services/deletion.service';
import { refreshTopics } from '@/state/query-client';
import { endSession, refreshUser } from '@/state/session';
import { showToast } from '@/state/toast';
import { useText } from './useText';

export function useRequestDeletion(): UseMutationResult<User, Error, void> {
  const { t } = useText();
  return useMutation({
    mutationFn: requestDeletion,
    async onSuccess() {
      await endSession();
      showToast(t('privacy.deletion.requested'), 'info');
    },
  });
}

export function useWithdrawDeletion(): UseMutationResult<User, Error, void> {
  const { t, explain } = useText();
  return useMutation({
    mutationFn: withdrawDeletion,
    onSuccess(user) {
      refreshUser(user);
      showToast(t('privacy.pending.withdrawn'));
      void refreshTopics('me', 'shifts');
    },
    onError: (error) => showToast(explain(error), 'bad'),
  });
}
