import type { StaticScreenProps } from '@react-navigation/native';
import { INDUSTRIES } from '@relevo/domain/roles';
import { Fragment, type ReactNode } from 'react';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { SetupHeader } from '@/components/profile/SetupHeader';
import { BrowseShiftsFooter } from '@/components/roles/BrowseShiftsFooter';
import { DemandSummaryCard } from '@/components/roles/DemandSummaryCard';
import { RoleCard } from '@/components/roles/RoleCard';
import { SectionTitle } from '@/components/SectionTitle';
import { Loaded } from '@/components/states/Loaded';
import { useHomeShiftSummary } from '@/hooks/useHomeShiftSummary';
import { useRoles } from '@/hooks/useRoles';
import { useText } from '@/hooks/useText';

export function RolesScreen({ route }: StaticScreenProps<{ setup?: 'yes' } | undefined>): ReactNode {
  const { t } = useText();
  const rolesQuery = useRoles();
  const summaryQuery = useHomeShiftSummary();
  const header = route.params?.setup ? (
    <SetupHeader step={2} title={t('roles.setupTitle')} />
  ) : (
    <StackHeader title={t('roles.title')} />
  );

  return (
    <Screen header={header}>
      <Loaded query={rolesQuery}>
        {(roles) => (
          <Body onRefresh={() => Promise.all([rolesQuery.refetch(), summaryQuery.refetch()])}>
            <DemandSummaryCard />
            {INDUSTRIES.map((industry) => (
              <Fragment key={industry}>
                <SectionTitle>{t(`common.industryInFull.${industry}`)}</SectionTitle>
                {roles
                  .filter((role) => role.industry === industry)
                  .map((role) => (
                    <RoleCard key={role.id} role={role} />
                  ))}
              </Fragment>
            ))}
          </Body>
        )}
      </Loaded>
      <BrowseShiftsFooter />
    </Screen>
  );
}
