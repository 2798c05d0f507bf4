import type { Verification } from '@relevo/domain/api/verification';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Body } from '../layout/Body';
import { BrowseShiftsFooter } from '../roles/BrowseShiftsFooter';
import { RoleTitleRow } from '../roles/RoleTitleRow';
import { RequirementList } from './RequirementList';
import { SubmissionSections } from './SubmissionSections';

/** The worker's read-only view of a pending or approved request. */
export function VerificationSummary({ verification }: { verification: Verification }): ReactNode {
  const { t } = useText();
  return (
    <>
      <Body>
        {verification.status === 'approved' ? (
          <Callout tone="good" icon={BadgeCheck} title={t('roles.approved.title')}>
            {t('roles.approved.body')}
          </Callout>
        ) : (
          <Callout tone="warning" icon={Clock} title={t('roles.pending.title')}>
            {t('roles.pending.body')}
          </Callout>
        )}
        <Card>
          <RoleTitleRow roleId={verification.roleId} />
          <RequirementList roleId={verification.roleId} />
        </Card>
        <SubmissionSections verification={verification} />
      </Body>
      <BrowseShiftsFooter />
    </>
  );
}
