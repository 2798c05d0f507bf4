import { useNavigation } from '@react-navigation/native';
import type { BookingTab } from '@relevo/domain/api/booking-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { EmptyState } from '../states/EmptyState';

const ICONS = { upcoming: CalendarCheck, past: ClipboardCheck };

export function EmptyBookings({ tab }: { tab: BookingTab }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[tab]}
      title={t(`bookings.list.${tab}EmptyTitle`)}
      body={t(`bookings.list.${tab}EmptyBody`)}
    >
      <Button
        icon={Search}
        label={t('bookings.list.findShifts')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
      />
    </EmptyState>
  );
}
