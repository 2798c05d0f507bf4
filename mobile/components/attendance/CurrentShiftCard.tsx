import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import { ROLES } from '@relevo/domain/roles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useLocationDenied } from '@/hooks/useLocationDenied';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { RoleTile } from '../shift/RoleTile';
import { ShiftCard } from '../shift/ShiftCard';
import { Tappable } from '../Tappable';
import { TitleRow } from '../TitleRow';
import { CheckInButton } from './CheckInButton';
import { CheckOutButton } from './CheckOutButton';
import { LocationSettingsButton } from './LocationSettingsButton';
import { OnShiftTimer } from './OnShiftTimer';

interface Props {
  booking: Booking;
  /** Displayed beside the schedule until check-in. */
  cancelAction?: ReactNode;
}

function CheckInCard({ booking, cancelAction }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { startCheckIn, isPending } = useCheckIn(booking);
  const isLocationDenied = useLocationDenied(isPending);

  function handleCheckIn(): void {
    startCheckIn();
    navigation.navigate('ActiveShift', { id: booking.id });
  }

  return (
    <ShiftCard
      hasControls
      shift={booking.shift}
      action={cancelAction}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    >
      {isLocationDenied && (
        <>
          <Callout
            tone="warning"
            icon={MapPinOff}
            title={t('attendance.location.denied.title')}
            action={{ label: t('common.retry'), onPress: handleCheckIn }}
          >
            {t('attendance.location.denied.body')}
          </Callout>
          <LocationSettingsButton />
        </>
      )}
      <CheckInButton
        booking={booking}
        isPending={isPending}
        isLocationDenied={isLocationDenied}
        onPress={handleCheckIn}
      />
    </ShiftCard>
  );
}

function OnShiftCard({ booking, checkInAt }: { booking: Booking; checkInAt: string }): ReactNode {
  const { locale } = useText();
  const navigation = useNavigation();
  const { id, shift } = booking;
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('ActiveShift', { id })}>
        <TitleRow
          lead={<RoleTile roleId={shift.roleId} />}
          title={ROLES[shift.roleId].name[locale]}
          subtitle={shift.site.name}
          trailing={<ChevronRight size={22} color={colors.textSecondary} />}
        />
      </Tappable>
      <OnShiftTimer shift={shift} checkInAt={checkInAt} />
      <CheckOutButton booking={booking} onCheckedOut={() => navigation.navigate('Timesheet', { id })} />
    </Card>
  );
}

/** The card of a booking for which `isCurrentBooking` is true. The keys reset state when a row is recycled. */
export function CurrentShiftCard({ booking, cancelAction }: Props): ReactNode {
  if (booking.checkInAt === null) {
    return <CheckInCard key={booking.id} booking={booking} cancelAction={cancelAction} />;
  }
  return <OnShiftCard key={booking.id} booking={booking} checkInAt={booking.checkInAt} />;
}
