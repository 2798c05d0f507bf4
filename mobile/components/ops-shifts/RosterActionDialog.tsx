import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import type { ReactNode } from 'react';
import { MarkNoShowDialog } from '../attendance/MarkNoShowDialog';
import { RecordAttendanceDialog } from '../attendance/RecordAttendanceDialog';

export interface RosterAction {
  kind: 'record' | 'no_show';
  entry: RosterEntry;
}

/** Rendered outside the list, because a live update can remove or recycle the row that opened it. */
export function RosterActionDialog({
  action,
  onClose,
}: {
  action: RosterAction;
  onClose: () => void;
}): ReactNode {
  const dialogProps = { booking: action.entry, workerName: action.entry.worker.name, onClose };
  return action.kind === 'record' ? (
    <RecordAttendanceDialog {...dialogProps} />
  ) : (
    <MarkNoShowDialog {...dialogProps} />
  );
}
