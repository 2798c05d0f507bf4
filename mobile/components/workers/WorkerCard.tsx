import type { WorkerSummary } from '@relevo/domain/api/user';
import { formatContact } from '@relevo/domain/contact';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { TierPill } from '../TierPill';
import { WorkerTitleRow } from './WorkerTitleRow';

interface Props {
  worker: WorkerSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function WorkerCard({ worker, isSelected, onPress }: Props): ReactNode {
  const { t } = useText();
  return (
    <Card selected={isSelected} onPress={onPress}>
      <WorkerTitleRow subtitleLineCount={1} worker={worker} subtitle={formatContact(worker.authId)} />
      <Row spread wrap>
        <Text variant="captionStrong">
          {t('opsWorkers.reliability', { reliability: worker.reliability })}
        </Text>
        <TierPill tier={worker.tier} />
      </Row>
    </Card>
  );
}
