import type { StaticScreenProps } from '@react-navigation/native';
import type { Role } from '@relevo/domain/api/verification';
import { ROLES } from '@relevo/domain/roles';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { BrowseShiftsFooter } from '@/components/roles/BrowseShiftsFooter';
import { EmptyState } from '@/components/states/EmptyState';
import { Loaded } from '@/components/states/Loaded';
import { VerificationForm } from '@/components/verification/VerificationForm';
import { VerificationSummary } from '@/components/verification/VerificationSummary';
import { useRoles } from '@/hooks/useRoles';
import { useText } from '@/hooks/useText';

/** `role` is undefined when a link contains an unknown role id. */
function VerificationContent({ role }: { role: Role | undefined }): ReactNode {
  const { t } = useText();
  if (!role) {
    return (
      <>
        <Body>
          <EmptyState icon={SearchX} title={t('roles.notFound')} />
        </Body>
        <BrowseShiftsFooter />
      </>
    );
  }
  if (role.verification && role.status !== 'rejected')
    return <VerificationSummary verification={role.verification} />;
  return <VerificationForm key={role.id} roleId={role.id} rejectedRequest={role.verification} />;
}

export function VerificationScreen({ route }: StaticScreenProps<{ roleId: string }>): ReactNode {
  const { t, locale } = useText();
  const rolesQuery = useRoles();
  const role = rolesQuery.data?.find(({ id }) => id === route.params.roleId);
  return (
    <Screen
      header={
        <StackHeader title={t('roles.verificationTitle')} subtitle={role && ROLES[role.id].name[locale]} />
      }
    >
      <Loaded query={rolesQuery}>{() => <VerificationContent role={role} />}</Loaded>
    </Screen>
  );
}
