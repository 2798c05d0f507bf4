import type { VerificationDetail } from '@relevo/domain/api/verification';
import { ROLES } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { useVerificationDetail } from '@/hooks/useOpsVerifications';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Body } from '../layout/Body';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { RelativeTime } from '../RelativeTime';
import { VerificationStatusPill } from '../roles/VerificationStatusPill';
import { RoleTile } from '../shift/RoleTile';
import { Loaded } from '../states/Loaded';
import { TitleRow } from '../TitleRow';
import { RequirementList } from '../verification/RequirementList';
import { SubmissionSections } from '../verification/SubmissionSections';
import { ApplicantCard } from './ApplicantCard';
import { DecisionFooter } from './DecisionFooter';

function ReviewBody({ verification }: { verification: VerificationDetail }): ReactNode {
  const { t, locale } = useText();
  const { status, reason, updatedAt, worker, roleId } = verification;
  return (
    <Body>
      <Row spread wrap>
        <VerificationStatusPill status={status} />
        <RelativeTime instant={updatedAt} />
      </Row>
      {reason && (
        <Callout tone="bad" title={t('opsVerify.rejectDialog.reason')}>
          {reason}
        </Callout>
      )}
      <ApplicantCard worker={worker} />
      <SubmissionSections verification={verification} />
      <Card>
        <TitleRow lead={<RoleTile roleId={roleId} />} title={ROLES[roleId].name[locale]} />
        <RequirementList roleId={roleId} />
      </Card>
    </Body>
  );
}

/** One request, as a full screen on a phone or as the detail pane beside the queue. */
export function VerificationReview({ id, onDecided }: { id: string; onDecided: () => void }): ReactNode {
  const { t, locale } = useText();
  const query = useVerificationDetail(id);
  const roleName = query.data && ROLES[query.data.roleId].name[locale];
  return (
    <Screen header={<StackHeader title={t('roles.verificationTitle')} subtitle={roleName} />}>
      <Loaded query={query}>
        {(verification) => (
          <>
            <ReviewBody verification={verification} />
            <DecisionFooter verification={verification} onDecided={onDecided} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
