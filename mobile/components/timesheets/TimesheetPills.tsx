import type { Timesheet } from '@relevo/domain/api/timesheet';
import { getBookingDisplayStatus } from '@relevo/domain/booking-pay';
import { formatDuration } from '@relevo/domain/format';
import { getMinutesLate, getMinutesPastEnd, type TimesheetFlag } from '@relevo/domain/timesheet';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { BookingStatusPill } from '../attendance/BookingStatusPill';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';

const FLAG_TONES: Record<TimesheetFlag, Tone> = {
  never_checked_in: 'bad',
  late: 'warning',
  past_end: 'info',
  auto_submitted: 'warning',
  overdue: 'bad',
};

export function TimesheetPills({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useText();
  const now = useNow();
  const { status, flags } = timesheet;
  const isWaiting = status === 'submitted' || flags.includes('never_checked_in');
  const durations = {
    lateDuration: formatDuration(getMinutesLate(timesheet)),
    extraDuration: formatDuration(getMinutesPastEnd(timesheet)),
  };
  return (
    <Row wrap gap={6}>
      {!isWaiting && <BookingStatusPill status={getBookingDisplayStatus(timesheet, now)} />}
      {isWaiting && flags.length === 0 && (
        <Pill tone="good" icon={Check} label={t('opsTimesheets.noFlags')} />
      )}
      {flags.map((flag) => (
        <Pill key={flag} tone={FLAG_TONES[flag]} label={t(`opsTimesheets.flag.${flag}`, durations)} />
      ))}
    </Row>
  );
}
