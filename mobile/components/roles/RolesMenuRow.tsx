import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useRoles } from '@/hooks/useRoles';
import { useText } from '@/hooks/useText';
import { MenuRow } from '../MenuRow';

export function RolesMenuRow(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const verifiedCount = useMe().roleIds.length;
  const { data: roles = [] } = useRoles();
  const pendingCount = roles.filter((role) => role.status === 'pending').length;

  const statusParts: string[] = [];
  if (verifiedCount > 0) statusParts.push(t('reputation.menu.rolesVerified', { count: verifiedCount }));
  if (pendingCount > 0) statusParts.push(t('reputation.menu.rolesPending', { count: pendingCount }));

  return (
    <MenuRow
      icon={BadgeCheck}
      tone="good"
      title={t('roles.title')}
      status={statusParts.join(' · ') || t('reputation.menu.rolesHint')}
      onPress={() => navigation.navigate('Roles')}
    />
  );
}
