import { formatContact } from '@relevo/domain/contact';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { useText } from '@/hooks/useText';
import { endSession } from '@/state/session';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

/** When the token cannot be revoked, the dialog reports it and offers a local-only sign-out. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useText();
  const { authId } = useMe();
  const signOut = useSignOut();

  function handleConfirm(): void {
    if (signOut.isError) void endSession();
    else signOut.mutate();
  }

  return (
    <ConfirmDialog
      destructive
      icon={LogOut}
      title={t('signIn.signOut.title')}
      consequence={t('signIn.signOut.body', { contact: formatContact(authId) })}
      confirmLabel={t(signOut.isError ? 'signIn.signOut.localOnly' : 'signIn.signOut.action')}
      error={signOut.isError ? t('signIn.signOut.revokeFailed') : undefined}
      busy={signOut.isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
