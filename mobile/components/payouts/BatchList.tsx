import type { PayoutBatch } from '@relevo/domain/api/ops-payouts';
import { formatInstant, formatMoney } from '@relevo/domain/format';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { getDeviceTimeZone } from '@/device/time-zone';
import type { ListSelection } from '@/hooks/useListSelection';
import { itemsOf } from '@/hooks/usePages';
import { usePayoutBatches } from '@/hooks/usePayoutBatches';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { PagedList } from '../layout/PagedList';
import { Row } from '../layout/Row';
import { EmptyState } from '../states/EmptyState';
import { Text } from '../Text';
import { TitleRow } from '../TitleRow';
import { BatchStatusPills } from './BatchStatusPills';

interface Props {
  header: ReactNode;
  selection: ListSelection;
  onShowQueued: () => void;
}

export function BatchList({ header, selection, onShowQueued }: Props): ReactNode {
  const { t, locale } = useText();
  const query = usePayoutBatches();

  function renderBatch(batch: PayoutBatch): ReactNode {
    const date = formatInstant(batch.createdAt, getDeviceTimeZone(), 'monthDay', locale);
    return (
      <Card selected={batch.id === selection.selectedId} onPress={() => selection.openItem(batch.id)}>
        <TitleRow
          lead={<IconTile icon={FileSpreadsheet} />}
          title={t('opsPayouts.batch.title', { number: batch.batchNumber })}
          subtitle={`${date} · ${t('opsPayouts.payoutCount', { count: batch.payoutCount })}`}
        />
        <Row spread wrap>
          <BatchStatusPills statusCounts={batch.statusCounts} />
          <Text variant="amount" color={colors.navy}>
            {formatMoney(batch.amountCents, locale)}
          </Text>
        </Row>
      </Card>
    );
  }

  return (
    <PagedList
      query={query}
      rows={itemsOf(query.data)}
      renderRow={renderBatch}
      header={header}
      empty={
        <EmptyState
          icon={FileSpreadsheet}
          title={t('opsPayouts.batch.emptyTitle')}
          body={t('opsPayouts.batch.emptyBody')}
        >
          <Button variant="tinted" label={t('opsPayouts.batch.showQueued')} onPress={onShowQueued} />
        </EmptyState>
      }
    />
  );
}
