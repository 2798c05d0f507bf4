import { StackActions, useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { SiteMap } from '../shift/SiteMap';
import { BookingFacts } from './BookingFacts';
import { CheckOutButton } from './CheckOutButton';
import { LocationResultCard } from './LocationResultCard';
import { OnShiftTimer } from './OnShiftTimer';

export function OnShiftView({ booking, checkInAt }: { booking: Booking; checkInAt: string }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { id, shift, attendanceReason } = booking;
  return (
    <>
      <Body>
        <Card>
          <OnShiftTimer shift={shift} checkInAt={checkInAt} />
        </Card>
        <LocationResultCard
          icon={Check}
          tone="good"
          title={t('attendance.checkIn.success')}
          body={
            attendanceReason ? t('attendance.hours.recordedByOps', { reason: attendanceReason }) : undefined
          }
          distanceM={booking.checkInDistanceM}
          accuracyM={booking.checkInAccuracyM}
        />
        <BookingFacts shift={shift} phase="working" />
        <SiteMap site={shift.site} />
      </Body>
      <Footer>
        <CheckOutButton
          booking={booking}
          onCheckedOut={() => navigation.dispatch(StackActions.replace('Timesheet', { id }))}
        />
      </Footer>
    </>
  );
}
