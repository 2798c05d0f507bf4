import type { TimesheetTab } from '@relevo/domain/api/timesheet';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/form/Segmented';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { formatCappedCount } from '@/components/ops-today/capped-count';
import { DiscardDialog } from '@/components/overlay/DiscardDialog';
import { UnsavedInputListener } from '@/components/overlay/DiscardGuard';
import { QueuePayoutsButton } from '@/components/payouts/QueuePayoutsButton';
import { EmptyState } from '@/components/states/EmptyState';
import { BulkApprovalButton } from '@/components/timesheets/BulkApprovalButton';
import { TimesheetCard } from '@/components/timesheets/TimesheetCard';
import { TimesheetDetail } from '@/components/timesheets/TimesheetDetail';
import { useListSelection } from '@/hooks/useListSelection';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { useTimesheets } from '@/hooks/useTimesheets';
import { useWaitingCounts } from '@/hooks/useWaitingCounts';

const TABS: TimesheetTab[] = ['waiting', 'settled'];

export function OpsTimesheetsScreen(): ReactNode {
  const { t } = useText();
  const [tab, setTab] = useState<TimesheetTab>('waiting');
  const query = useTimesheets(tab);
  const timesheets = itemsOf(query.data);
  const { selectedId, openItem, clearSelection } = useListSelection('OpsTimesheet');
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [pendingId, setPendingId] = useState<string>();
  const waitingCount = useWaitingCounts().OpsTimesheets;
  const subtitle =
    waitingCount === undefined
      ? undefined
      : t('opsTimesheets.waitingCount', { formattedCount: formatCappedCount(waitingCount) });

  function handleRowPress(id: string): void {
    if (hasUnsavedInput && id !== selectedId) setPendingId(id);
    else openItem(id);
  }

  function discardAndOpen(id: string): void {
    setPendingId(undefined);
    openItem(id);
  }

  function selectNextTimesheet(): void {
    const nextIndex = timesheets.findIndex(({ id }) => id === selectedId) + 1;
    const nextTimesheet = timesheets[nextIndex];
    if (nextTimesheet) openItem(nextTimesheet.id);
    else clearSelection();
  }

  const detail = selectedId ? (
    <UnsavedInputListener value={setHasUnsavedInput}>
      <TimesheetDetail key={selectedId} bookingId={selectedId} onApproved={selectNextTimesheet} />
    </UnsavedInputListener>
  ) : (
    timesheets.length > 0 && (
      <EmptyState
        icon={ClipboardList}
        title={t('opsTimesheets.noSelection.title')}
        body={t('opsTimesheets.noSelection.body')}
      />
    )
  );

  const header = (
    <>
      <Segmented
        tabs
        label={t('common.tabs.OpsTimesheets')}
        options={TABS.map((value) => ({ value, label: t(`opsTimesheets.tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <BulkApprovalButton timesheets={timesheets} />
      <QueuePayoutsButton />
    </>
  );

  const emptyState = (
    <EmptyState
      icon={ClipboardCheck}
      tone="good"
      title={t(`opsTimesheets.empty.${tab}.title`)}
      body={t(`opsTimesheets.empty.${tab}.body`)}
    >
      <Button
        variant="tinted"
        label={t(`opsTimesheets.empty.${tab}.action`)}
        onPress={() => setTab(tab === 'waiting' ? 'settled' : 'waiting')}
      />
    </EmptyState>
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.OpsTimesheets')} subtitle={subtitle} />}>
      <SplitView selectedId={selectedId} detail={detail}>
        <PagedList
          query={query}
          rows={timesheets}
          header={header}
          empty={emptyState}
          renderRow={(timesheet) => (
            <TimesheetCard
              timesheet={timesheet}
              isSelected={timesheet.id === selectedId}
              onPress={() => handleRowPress(timesheet.id)}
            />
          )}
        />
      </SplitView>
      {pendingId && (
        <DiscardDialog onDiscard={() => discardAndOpen(pendingId)} onClose={() => setPendingId(undefined)} />
      )}
    </Screen>
  );
}
