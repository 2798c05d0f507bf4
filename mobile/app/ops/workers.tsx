import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { WorkerCard } from '@/components/workers/WorkerCard';
import { WorkerDetailView } from '@/components/workers/WorkerDetailView';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListSelection } from '@/hooks/useListSelection';
import { useWorkerSearch } from '@/hooks/useOpsWorkers';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

export function OpsWorkersScreen(): ReactNode {
  const { t } = useText();
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim());
  const workersQuery = useWorkerSearch(search);
  const workers = itemsOf(workersQuery.data);
  const { selectedId, openItem } = useListSelection('OpsWorker');

  const detail = selectedId ? (
    <WorkerDetailView key={selectedId} workerId={selectedId} />
  ) : (
    workers.length > 0 && (
      <EmptyState
        icon={Users}
        title={t('opsWorkers.noSelection.title')}
        body={t('opsWorkers.noSelection.body')}
      />
    )
  );

  const emptyState = search ? (
    <EmptyState icon={Search} title={t('opsWorkers.noMatches.title')} body={t('opsWorkers.noMatches.body')}>
      <Button variant="tinted" label={t('opsWorkers.noMatches.action')} onPress={() => setSearchInput('')} />
    </EmptyState>
  ) : (
    <EmptyState icon={Users} title={t('opsWorkers.empty.title')} body={t('opsWorkers.empty.body')} />
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.OpsWorkers')} subtitle={t('opsWorkers.subtitle')} />}>
      <SplitView selectedId={selectedId} detail={detail}>
        <PagedList
          query={workersQuery}
          rows={workers}
          renderRow={(worker) => (
            <WorkerCard
              worker={worker}
              isSelected={worker.id === selectedId}
              onPress={() => openItem(worker.id)}
            />
          )}
          header={
            <SearchField label={t('opsWorkers.searchLabel')} value={searchInput} onChange={setSearchInput} />
          }
          empty={emptyState}
        />
      </SplitView>
    </Screen>
  );
}
