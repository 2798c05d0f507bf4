import type { ReactNode } from 'react';
import { useWorkerLedger } from '@/hooks/useOpsWorkers';
import { useText } from '@/hooks/useText';
import { PagedSection } from '../layout/PagedSection';
import { LedgerRow } from '../reputation/LedgerRow';

export function WorkerLedger({ workerId }: { workerId: string }): ReactNode {
  const { t } = useText();
  const ledgerQuery = useWorkerLedger(workerId);
  return (
    <PagedSection query={ledgerQuery} emptyText={t('opsWorkers.noLedgerEntries')}>
      {(entries) => entries.map((entry) => <LedgerRow key={entry.id} entry={entry} />)}
    </PagedSection>
  );
}
