import type { Booking } from '@relevo/domain/api/booking';
import type { AttendanceRequest } from '@relevo/domain/api/timesheet';
import { checkReason } from '@relevo/domain/fields/text';
import { formatInstant } from '@relevo/domain/format';
import { wallClock } from '@relevo/domain/site-time';
import { epochMs } from '@relevo/domain/time';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { useRecordAttendance } from '@/hooks/useTimesheets';
import { serverNow } from '@/state/server-clock';
import { showToast } from '@/state/toast';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { LabelValueRow } from '../LabelValueRow';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  booking: Booking;
  workerName: string | null;
  onClose: () => void;
}

/** The scheduled times, capped at `now`. A time that does not apply to the booking is empty. */
function getDefaultValues({ shift, checkInAt }: Booking, now: number): AttendanceRequest {
  const toSiteTime = (instant: string): string =>
    wallClock(Math.min(epochMs(instant), now), shift.site.timeZone).time;
  const needsCheckOut = checkInAt !== null || now >= epochMs(shift.endAt);
  return {
    checkIn: checkInAt === null ? toSiteTime(shift.startAt) : '',
    checkOut: needsCheckOut ? toSiteTime(shift.endAt) : '',
    reason: '',
  };
}

export function RecordAttendanceDialog({ booking, workerName, onClose }: Props): ReactNode {
  const { t, locale } = useText();
  const { mutateAsync } = useRecordAttendance(booking.id);
  const [defaults] = useState(() => getDefaultValues(booking, serverNow()));
  const name = workerName ?? t('common.deletedWorker');
  const form = useRuledForm({
    defaults,
    rules: { reason: checkReason },
    async onSubmit(request) {
      await mutateAsync(request);
      showToast(t('opsTimesheets.record.success', { name }));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      icon={ClipboardPen}
      title={t('opsTimesheets.record.title', { name })}
      consequence={t('opsTimesheets.record.consequence')}
      confirmLabel={t('opsTimesheets.record.confirm')}
      busy={form.submitting}
      error={form.error}
      onConfirm={form.submit}
      onClose={onClose}
    >
      {booking.checkInAt === null ? (
        <PickerField
          mode="time"
          icon={LogIn}
          label={t('opsTimesheets.record.checkIn')}
          {...form.field('checkIn')}
        />
      ) : (
        <LabelValueRow
          label={t('opsTimesheets.record.checkIn')}
          value={formatInstant(booking.checkInAt, booking.shift.site.timeZone, 'time', locale)}
        />
      )}
      {defaults.checkOut !== '' && (
        <PickerField
          mode="time"
          icon={LogOut}
          label={t('opsTimesheets.record.checkOut')}
          {...form.field('checkOut')}
        />
      )}
      <TextField
        label={t('opsTimesheets.reason')}
        placeholder={t('opsTimesheets.record.reasonExample')}
        enterKeyHint="done"
        {...form.field('reason')}
      />
    </ConfirmDialog>
  );
}
