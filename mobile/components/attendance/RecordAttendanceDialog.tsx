import type { Booking } from '@relevo/domain/api/booking';
import type { AttendanceRequest } from '@relevo/domain/api/timesheet';
import { checkReason } from '@relevo/domain/fields/text';
import { formatInstant } from '@relevo/domain/format';
import { wallClock } from '@relevo/domain/site-time';
import { epochMs } from '@relevo/domain/time';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { useRecordAttendance } from '@/hooks/useTimesheets';
import { serverNow } from '@/state/server-clock';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { LabelValueRow } from '../LabelValueRow';
import { Sheet } from '../overlay/Sheet';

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
  const { t, locale, formatUserName } = useText();
  const { mutateAsync } = useRecordAttendance(booking.id);
  const [defaults] = useState(() => getDefaultValues(booking, serverNow()));
  const name = formatUserName(workerName);
  const form = useRuledForm({
    defaults,
    rules: { reason: checkReason },
    async onSubmit(request) {
      await mutateAsync(request);
      showToast(t('opsTimesheets.record.success', { name }));
      onClose();
    },
  });

  const footer = (
    <>
      <FormError error={form.error} />
      <Button label={t('opsTimesheets.record.confirm')} loading={form.submitting} onPress={form.submit} />
    </>
  );

  return (
    <Sheet
      title={t(booking.checkInAt ? 'opsTimesheets.record.checkOutAction' : 'opsTimesheets.record.action')}
      subtitle={t('opsTimesheets.record.subtitle', { name })}
      footer={footer}
      hasUnsavedInput={form.changed}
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
        hint={t('opsTimesheets.record.reasonHint')}
        enterKeyHint="done"
        {...form.field('reason')}
      />
    </Sheet>
  );
}
