import { useNavigation } from '@react-navigation/native';
import type { Timesheet } from '@relevo/domain/api/timesheet';
import { canRecordAttendance } from '@relevo/domain/recorded-attendance';
import { canMarkNoShow } from '@relevo/domain/timesheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useTimesheet } from '@/hooks/useTimesheets';
import { useOffline } from '@/state/connection';
import { BookingTimeline } from '../attendance/BookingTimeline';
import { MarkNoShowDialog } from '../attendance/MarkNoShowDialog';
import { RecordAttendanceDialog } from '../attendance/RecordAttendanceDialog';
import { Button } from '../Button';
import { HistoryList } from '../history/HistoryList';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { QueuePayoutsButton } from '../payouts/QueuePayoutsButton';
import { Loaded } from '../states/Loaded';
import { ApprovalView } from './ApprovalView';
import { TimesheetFacts } from './TimesheetFacts';

interface Props {
  bookingId: string;
  onApproved: () => void;
}

function TimesheetContent({
  timesheet,
  onApproved,
}: {
  timesheet: Timesheet;
  onApproved: () => void;
}): ReactNode {
  const { t } = useText();
  const now = useNow();
  const isOffline = useOffline();
  const [openDialog, setOpenDialog] = useState<'no_show' | 'attendance'>();
  const hasUnbatchedPay = timesheet.payLines.some((line) => line.payoutId === null && line.amountCents > 0);
  const dialogProps = {
    booking: timesheet,
    workerName: timesheet.worker.name,
    onClose: () => setOpenDialog(undefined),
  };

  const noShowButton = canMarkNoShow(timesheet, now) && (
    <Button
      compact
      variant="redTinted"
      icon={UserX}
      label={t('opsTimesheets.noShow.action')}
      disabled={isOffline}
      onPress={() => setOpenDialog('no_show')}
    />
  );

  return (
    <>
      {timesheet.status === 'submitted' ? (
        <ApprovalView timesheet={timesheet} onApproved={onApproved}>
          {noShowButton}
          <HistoryList bookingId={timesheet.id} />
        </ApprovalView>
      ) : (
        <Body>
          <TimesheetFacts timesheet={timesheet} />
          {timesheet.settledAt !== null && <BookingTimeline booking={timesheet} />}
          {hasUnbatchedPay && <QueuePayoutsButton bookingIds={[timesheet.id]} />}
          {noShowButton}
          <HistoryList bookingId={timesheet.id} />
        </Body>
      )}
      {canRecordAttendance(timesheet, now) && (
        <Footer>
          <Button
            icon={ClipboardPen}
            label={t(
              timesheet.checkInAt ? 'opsTimesheets.record.checkOutAction' : 'opsTimesheets.record.action',
            )}
            disabled={isOffline}
            note={isOffline ? t('common.needsConnection') : undefined}
            onPress={() => setOpenDialog('attendance')}
          />
        </Footer>
      )}
      {openDialog === 'no_show' && <MarkNoShowDialog {...dialogProps} />}
      {openDialog === 'attendance' && <RecordAttendanceDialog {...dialogProps} />}
    </>
  );
}

export function TimesheetDetail({ bookingId, onApproved }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const query = useTimesheet(bookingId);
  const shift = query.data?.shift;
  const openShiftAction = shift && {
    icon: CalendarDays,
    label: t('opsTimesheets.openShift'),
    onPress: () => navigation.navigate('OpsShift', { id: shift.id }),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('attendance.timesheet.title')}
          subtitle={shift?.site.name}
          action={openShiftAction}
        />
      }
    >
      <Loaded query={query}>
        {(timesheet) => <TimesheetContent timesheet={timesheet} onApproved={onApproved} />}
      </Loaded>
    </Screen>
  );
}
