import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { usePayoutOverview } from '@/hooks/useOpsPayouts';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { TitleRow } from '../TitleRow';
import { QueuePayoutsButton } from './QueuePayoutsButton';

export function QueueableCard(): ReactNode {
  const { t } = useText();
  const workerCount = usePayoutOverview().data?.queueable.payoutCount;
  if (!workerCount) return null;
  return (
    <Card>
      <TitleRow
        lead={<IconTile icon={ClipboardCheck} tone="good" />}
        title={t('opsPayouts.queue.title', { count: workerCount })}
        subtitle={t('opsPayouts.queue.hint')}
      />
      <QueuePayoutsButton />
    </Card>
  );
}
