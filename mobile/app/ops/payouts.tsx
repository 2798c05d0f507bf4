import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { PayoutStatus } from '@relevo/domain/statuses';
import type { ReactNode } from 'react';
import { Segmented } from '@/components/form/Segmented';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { BatchList } from '@/components/payouts/BatchList';
import { ExportFooter } from '@/components/payouts/ExportFooter';
import { PayoutList } from '@/components/payouts/PayoutList';
import { NoBatchSelected, NoPayoutSelected } from '@/components/payouts/SelectionPlaceholders';
import { useListSelection } from '@/hooks/useListSelection';
import { usePayoutOverview } from '@/hooks/useOpsPayouts';
import { useText } from '@/hooks/useText';
import { OpsPayoutScreen } from './payout';
import { OpsPayoutBatchScreen } from './payout-batch';

type Params = { tab?: 'payouts' | 'batches'; status?: PayoutStatus };

export function OpsPayoutsScreen({ route }: StaticScreenProps<Params | undefined>): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const overview = usePayoutOverview().data;
  const payoutSelection = useListSelection('OpsPayout');
  const batchSelection = useListSelection('OpsPayoutBatch');
  const { tab = 'payouts', status } = route.params ?? {};
  const { selectedId } = tab === 'batches' ? batchSelection : payoutSelection;

  function showList(params: Params): void {
    navigation.navigate('Desk', { screen: 'OpsPayouts', params });
  }

  function handleExported(batchId: string): void {
    showList({ tab: 'batches' });
    batchSelection.openItem(batchId);
  }

  function getSubtitle(): string | undefined {
    if (!overview) return undefined;
    if (overview.failedCount > 0) return t('opsPayouts.failedCount', { count: overview.failedCount });
    return t(overview.hasProvider ? 'opsPayouts.mode.provider' : 'opsPayouts.mode.manual');
  }

  function renderDetail(): ReactNode {
    if (tab === 'batches') {
      if (!selectedId) return <NoBatchSelected />;
      return <OpsPayoutBatchScreen key={selectedId} route={{ params: { id: selectedId } }} />;
    }
    if (!selectedId) return <NoPayoutSelected status={status} />;
    return <OpsPayoutScreen key={selectedId} route={{ params: { id: selectedId } }} />;
  }

  const tabSwitch = (
    <Segmented<Params['tab']>
      tabs
      label={t('common.tabs.OpsPayouts')}
      options={[
        { value: 'payouts', label: t('opsPayouts.tabs.payouts') },
        { value: 'batches', label: t('opsPayouts.tabs.batches') },
      ]}
      value={tab}
      onChange={(value) => showList({ tab: value })}
    />
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.OpsPayouts')} subtitle={getSubtitle()} />}>
      <SplitView selectedId={selectedId} detail={renderDetail()}>
        {tab === 'batches' ? (
          <BatchList
            header={tabSwitch}
            selection={batchSelection}
            onShowQueued={() => showList({ status: 'queued' })}
          />
        ) : (
          <PayoutList
            header={tabSwitch}
            status={status}
            selection={payoutSelection}
            onStatusChange={(value) => showList(value ? { status: value } : {})}
          />
        )}
        {overview && !overview.hasProvider && (
          <ExportFooter exportable={overview.exportable} onExported={handleExported} />
        )}
      </SplitView>
    </Screen>
  );
}
