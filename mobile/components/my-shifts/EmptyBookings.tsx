import type { BookingTab } from '@relevo/domain/api/booking-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { BrowseShiftsButton } from '../feed/BrowseShiftsButton';
import { EmptyState } from '../states/EmptyState';

const ICONS = { upcoming: CalendarCheck, past: ClipboardCheck };

export function EmptyBookings({ tab }: { tab: BookingTab }): ReactNode {
  const { t } = useText();
  return (
    // The wrapper does not grow, so the drawing has the same position in both tabs.
    <View>
      <EmptyState
        icon={ICONS[tab]}
        title={t(`bookings.list.${tab}EmptyTitle`)}
        body={t(`bookings.list.${tab}EmptyBody`)}
      >
        <BrowseShiftsButton />
      </EmptyState>
    </View>
  );
}
