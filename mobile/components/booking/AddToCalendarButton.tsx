import type { Booking } from '@relevo/domain/api/booking';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useCalendarExport } from '@/hooks/useCalendarExport';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';

export function AddToCalendarButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useText();
  const isOffline = useOffline();
  const calendarExport = useCalendarExport();
  return (
    <Button
      compact
      variant="tinted"
      icon={CalendarPlus}
      label={t('bookings.calendar.add')}
      loading={calendarExport.isPending}
      disabled={isOffline}
      onPress={() => calendarExport.mutate(booking)}
    />
  );
}
