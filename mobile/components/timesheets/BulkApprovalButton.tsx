import type { Timesheet } from '@relevo/domain/api/timesheet';
import { MAX_BULK_APPROVALS } from '@relevo/domain/timesheet';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { BulkApprovalSheet } from './BulkApprovalSheet';

/** Offers the unflagged rows of `timesheets` for approval together. Hidden when there are none. */
export function BulkApprovalButton({ timesheets }: { timesheets: Timesheet[] }): ReactNode {
  const { t } = useText();
  const me = useMe();
  const isOffline = useOffline();
  // The sheet gets a snapshot, so that a live update cannot add a row that the user has not seen.
  const [snapshot, setSnapshot] = useState<Timesheet[]>();
  const eligibleTimesheets = timesheets
    .filter(({ status, flags, userId }) => status === 'submitted' && flags.length === 0 && userId !== me.id)
    .slice(0, MAX_BULK_APPROVALS);

  return (
    <>
      {eligibleTimesheets.length > 0 && (
        <Button
          compact
          icon={CheckCheck}
          label={t('opsTimesheets.bulk.action', { count: eligibleTimesheets.length })}
          disabled={isOffline}
          note={isOffline ? t('common.needsConnection') : undefined}
          onPress={() => setSnapshot(eligibleTimesheets)}
        />
      )}
      {snapshot && <BulkApprovalSheet timesheets={snapshot} onClose={() => setSnapshot(undefined)} />}
    </>
  );
}
