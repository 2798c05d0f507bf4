import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { PayoutAttempt, PayoutBatch } from '@relevo/domain/api/ops-payouts';
import { formatInstant } from '@relevo/domain/format';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Callout } from '@/components/Callout';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { MoneyCard } from '@/components/MoneyCard';
import { BatchActions } from '@/components/payouts/BatchActions';
import { BatchStatusPills } from '@/components/payouts/BatchStatusPills';
import { PayeeCard } from '@/components/payouts/PayeeCard';
import { Loaded } from '@/components/states/Loaded';
import { getDeviceTimeZone } from '@/device/time-zone';
import { itemsOf } from '@/hooks/usePages';
import { useBatchAttempts, usePayoutBatch } from '@/hooks/usePayoutBatches';
import { useText } from '@/hooks/useText';
import { refreshTopics } from '@/state/query-client';

function BatchSummary({ batch }: { batch: PayoutBatch }): ReactNode {
  const { t, formatUserName } = useText();
  return (
    <>
      <MoneyCard
        label={t('opsPayouts.payoutCount', { count: batch.payoutCount })}
        cents={batch.amountCents}
        caption={t('opsPayouts.batch.exportedBy', { name: formatUserName(batch.exporterName) })}
      >
        <BatchStatusPills statusCounts={batch.statusCounts} />
      </MoneyCard>
      {batch.statusCounts.queued > 0 && <Callout icon={Info}>{t('opsPayouts.batch.instructions')}</Callout>}
    </>
  );
}

export function OpsPayoutBatchScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const batchQuery = usePayoutBatch(route.params.id);
  const attemptsQuery = useBatchAttempts(route.params.id);

  function renderHeader(batch: PayoutBatch | undefined): ReactNode {
    if (!batch) return <StackHeader title={t('opsPayouts.batch.placeholderTitle')} />;
    const date = formatInstant(batch.createdAt, getDeviceTimeZone(), 'monthDay', locale);
    const time = formatInstant(batch.createdAt, getDeviceTimeZone(), 'zonedTime', locale);
    return (
      <StackHeader
        title={t('opsPayouts.batch.title', { number: batch.batchNumber })}
        subtitle={`${date} · ${time}`}
      />
    );
  }

  function renderAttempt(attempt: PayoutAttempt): ReactNode {
    return (
      <PayeeCard
        name={attempt.payeeName}
        subtitle={attempt.payeeEmail}
        payment={attempt}
        onPress={() => navigation.navigate('OpsPayout', { id: attempt.payoutId })}
      />
    );
  }

  return (
    <Screen header={renderHeader(batchQuery.data)}>
      <Loaded query={batchQuery}>
        {(batch) => (
          <>
            <PagedList
              query={attemptsQuery}
              rows={itemsOf(attemptsQuery.data)}
              renderRow={renderAttempt}
              onRefresh={() => refreshTopics('ops-payouts')}
              header={<BatchSummary batch={batch} />}
              empty={null}
            />
            <BatchActions batch={batch} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
