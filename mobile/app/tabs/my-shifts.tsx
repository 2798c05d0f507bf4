import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import type { BookingTab } from '@relevo/domain/api/booking-list';
import { isUpcomingBooking } from '@relevo/domain/bookings';
import { formatMoney } from '@relevo/domain/format';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/form/Segmented';
import { column } from '@/components/layout/column';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PastList } from '@/components/my-shifts/PastList';
import { UpcomingList } from '@/components/my-shifts/UpcomingList';
import { Loaded } from '@/components/states/Loaded';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useUpcomingBookings } from '@/hooks/useUpcomingBookings';

type Params = { bookedId?: string } | undefined;

const TABS: BookingTab[] = ['upcoming', 'past'];

export function MyShiftsScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation<NavigationProp<{ MyShifts: Params }>>();
  const now = useNow();
  const upcomingQuery = useUpcomingBookings();
  // A cached list can include shifts that have ended since it was fetched.
  const bookings = upcomingQuery.data?.filter((booking) => isUpcomingBooking(booking, now)) ?? [];
  const [tab, setTab] = useState<BookingTab>('upcoming');

  // A new booking selects Upcoming and, through the list's key, scrolls to the confirmation at its top.
  const bookedId = route.params?.bookedId;
  const [latestBookedId, setLatestBookedId] = useState(bookedId);
  if (bookedId && bookedId !== latestBookedId) {
    setLatestBookedId(bookedId);
    setTab('upcoming');
  }
  const dismissConfirmation = useCallback(() => navigation.setParams({ bookedId: undefined }), [navigation]);
  useEffect(() => navigation.addListener('blur', dismissConfirmation), [navigation, dismissConfirmation]);

  function formatSummary(): string | undefined {
    if (!upcomingQuery.data) return undefined;
    if (bookings.length === 0) return t('bookings.list.emptySummary');
    const totalCents = bookings.reduce((sum, booking) => sum + booking.shift.estimatedCents, 0);
    return t('bookings.list.summary', { count: bookings.length, amount: formatMoney(totalCents, locale) });
  }

  return (
    <Screen
      showsSaved={upcomingQuery.data !== undefined}
      header={<TabHeader title={t('common.tabs.MyShifts')} subtitle={formatSummary()} />}
    >
      <View style={styles.tabs}>
        <Segmented
          tabs
          label={t('common.tabs.MyShifts')}
          options={TABS.map((value) => ({ value, label: t(`bookings.list.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'past' ? (
        <PastList />
      ) : (
        <Loaded query={upcomingQuery}>
          {() => (
            <UpcomingList
              key={latestBookedId}
              bookings={bookings}
              now={now}
              bookedId={bookedId}
              onDismissConfirmation={dismissConfirmation}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { ...column, paddingTop: space.lg, paddingBottom: space.xs } });
