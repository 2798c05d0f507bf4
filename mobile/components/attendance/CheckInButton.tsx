import type { Booking } from '@relevo/domain/api/booking';
import { getCheckInOpensAt, hasCheckInOpened } from '@relevo/domain/attendance';
import { formatTimeInSentence } from '@relevo/domain/format';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';

interface Props {
  booking: Booking;
  isPending: boolean;
  isLocationDenied: boolean;
  onPress: () => void;
}

export function CheckInButton({
  booking: { shift },
  isPending,
  isLocationDenied,
  onPress,
}: Props): ReactNode {
  const { t, locale } = useText();
  const now = useNow();
  const isOffline = useOffline();

  function getNote(): string {
    if (isOffline) return t('attendance.checkIn.offline');
    if (isLocationDenied) return t('attendance.checkIn.needsPermission');
    if (hasCheckInOpened(shift, now)) return t('attendance.checkIn.radius');
    const time = formatTimeInSentence(getCheckInOpensAt(shift), shift.site.timeZone, locale);
    return t('attendance.checkIn.opensAt', { time });
  }

  return (
    <Button
      icon={MapPinCheck}
      label={t('attendance.checkIn.action')}
      note={getNote()}
      loading={isPending}
      disabled={isOffline || isLocationDenied}
      onPress={onPress}
    />
  );
}
