import { useNavigation } from '@react-navigation/native';
import type { BookingDetail } from '@relevo/domain/api/attendance';
import { formatDuration } from '@relevo/domain/format';
import { getMinutesPastEnd } from '@relevo/domain/timesheet';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { BookingReviews } from '../reviews/BookingReviews';
import { BookingPayCard } from './BookingPayCard';
import { BookingStatusNotice } from './BookingStatusNotice';
import { BookingTimeline } from './BookingTimeline';
import { ClockedHoursCard } from './ClockedHoursCard';

interface Props {
  booking: BookingDetail;
  onRefresh: () => Promise<unknown>;
}

export function TimesheetSummary({ booking, onRefresh }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const isAwaitingApproval = booking.status === 'submitted';
  const extraMinutes = getMinutesPastEnd(booking);

  return (
    <>
      <Body onRefresh={onRefresh}>
        {isAwaitingApproval && (
          <Callout tone="good" icon={CircleCheck} title={t('attendance.timesheet.submittedTitle')}>
            {t('attendance.timesheet.submittedBody')}
          </Callout>
        )}
        <BookingStatusNotice booking={booking} />
        <BookingPayCard booking={booking} />
        <ClockedHoursCard booking={booking}>
          {isAwaitingApproval && extraMinutes > 0 && (
            <Callout
              tone="info"
              icon={ClockPlus}
              title={t('attendance.hours.pastEnd', { duration: formatDuration(extraMinutes) })}
            >
              {t('attendance.timesheet.pastEndBody')}
            </Callout>
          )}
        </ClockedHoursCard>
        <BookingTimeline booking={booking} />
        <BookingReviews booking={booking} />
      </Body>
      <Footer>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}
