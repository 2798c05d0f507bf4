import type { QueuedVerification } from '@relevo/domain/api/verification';
import { ROLES } from '@relevo/domain/roles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { RelativeTime } from '../RelativeTime';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

interface Props {
  verification: QueuedVerification;
  selected: boolean;
  onPress: () => void;
}

export function QueueCard({ verification, selected, onPress }: Props): ReactNode {
  const { t, locale } = useText();
  const role = ROLES[verification.roleId];
  return (
    <Card selected={selected} onPress={onPress}>
      <WorkerTitleRow
        worker={verification.worker}
        subtitle={t('opsVerify.documentCount', { count: verification.documents.length })}
        trailing={<ChevronRight size={22} color={colors.textSecondary} />}
      />
      <Row spread wrap>
        <Pill tone={role.industry} label={role.name[locale]} />
        <RelativeTime instant={verification.updatedAt} />
      </Row>
    </Card>
  );
}
