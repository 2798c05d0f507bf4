import { ROLES, type RoleId } from '@relevo/domain/roles';
import BadgeX from 'lucide-react-native/icons/badge-x';
import type { ReactNode } from 'react';
import { useRevokeRole } from '@/hooks/useOpsWorkers';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { ReasonDialog } from '../overlay/ReasonDialog';

interface Props {
  workerId: string;
  roleId: RoleId;
  onClose: () => void;
}

export function RevokeRoleDialog({ workerId, roleId, onClose }: Props): ReactNode {
  const { t, locale } = useText();
  const revokeMutation = useRevokeRole(workerId, roleId);

  async function handleConfirm(reason: string): Promise<void> {
    await revokeMutation.mutateAsync(reason);
    showToast(t('opsWorkers.revoke.success'));
  }

  return (
    <ReasonDialog
      destructive
      icon={BadgeX}
      title={t('opsWorkers.revoke.title', { role: ROLES[roleId].name[locale] })}
      consequence={t('opsWorkers.revoke.consequence')}
      fieldLabel={t('opsWorkers.revoke.reasonLabel')}
      confirmLabel={t('opsWorkers.revoke.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
