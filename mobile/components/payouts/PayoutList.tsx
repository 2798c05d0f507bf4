import { useNavigation } from '@react-navigation/native';
import type { OpsPayout } from '@relevo/domain/api/ops-payouts';
import { formatInstant } from '@relevo/domain/format';
import type { PayoutStatus } from '@relevo/domain/statuses';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import type { ListSelection } from '@/hooks/useListSelection';
import { useOpsPayouts } from '@/hooks/useOpsPayouts';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { refreshTopics } from '@/state/query-client';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { PagedList } from '../layout/PagedList';
import { Strip } from '../layout/Strip';
import { EmptyState } from '../states/EmptyState';
import { PayeeCard } from './PayeeCard';
import { QueueableCard } from './QueueableCard';

/** The statuses that need action come first. */
const FILTER_STATUSES = ['queued', 'failed', 'sent', 'paid'] as const;

interface Props {
  header: ReactNode;
  status: PayoutStatus | undefined;
  selection: ListSelection;
  onStatusChange: (status: PayoutStatus | undefined) => void;
}

export function PayoutList({ header, status, selection, onStatusChange }: Props): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const query = useOpsPayouts(status);

  function renderPayout(payout: OpsPayout): ReactNode {
    const date = formatInstant(payout.createdAt, payout.timeZone, 'monthDay', locale);
    return (
      <PayeeCard
        name={payout.worker.name}
        subtitle={`${date} · ${t('common.shiftCount', { count: payout.bookingIds.length })}`}
        payment={payout}
        batchNumber={payout.batchNumber}
        isSelected={payout.id === selection.selectedId}
        onPress={() => selection.openItem(payout.id)}
      />
    );
  }

  const emptyState = status ? (
    <EmptyState icon={Wallet} title={t(`opsPayouts.empty.${status}`)}>
      <Button
        variant="tinted"
        label={t('opsPayouts.empty.showAll')}
        onPress={() => onStatusChange(undefined)}
      />
    </EmptyState>
  ) : (
    <EmptyState icon={Wallet} title={t('earnings.empty.title')} body={t('opsPayouts.empty.body')}>
      <Button
        variant="tinted"
        label={t('opsPayouts.empty.openTimesheets')}
        onPress={() => navigation.navigate('Desk', { screen: 'OpsTimesheets' })}
      />
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      rows={itemsOf(query.data)}
      renderRow={renderPayout}
      onRefresh={() => refreshTopics('ops-payouts')}
      empty={emptyState}
      header={
        <>
          {header}
          <QueueableCard />
          <Strip>
            <Chip
              label={t('opsPayouts.allStatuses')}
              selected={!status}
              onPress={() => onStatusChange(undefined)}
            />
            {FILTER_STATUSES.map((option) => (
              <Chip
                key={option}
                label={t(`earnings.status.${option}`)}
                selected={option === status}
                onPress={() => onStatusChange(option)}
              />
            ))}
          </Strip>
        </>
      }
    />
  );
}
