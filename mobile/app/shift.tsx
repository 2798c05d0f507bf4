import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { FeedShift } from '@relevo/domain/api/feed';
import { ROLES } from '@relevo/domain/roles';
import { epochMs } from '@relevo/domain/time';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { BookingFooter } from '@/components/booking/BookingFooter';
import { BrowseShiftsButton } from '@/components/feed/BrowseShiftsButton';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AvailabilityPill } from '@/components/shift/AvailabilityPill';
import { OtherDayShifts } from '@/components/shift/OtherDayShifts';
import { ShiftFacts } from '@/components/shift/ShiftFacts';
import { ShiftPayCard } from '@/components/shift/ShiftPayCard';
import { SiteMap } from '@/components/shift/SiteMap';
import { EmptyState } from '@/components/states/EmptyState';
import { Loaded } from '@/components/states/Loaded';
import { useLiveShift } from '@/hooks/useLiveShift';
import { useNow } from '@/hooks/useNow';
import { useShareShift } from '@/hooks/useShareShift';
import { useShiftDetail } from '@/hooks/useShiftDetail';
import { useText } from '@/hooks/useText';
import { useUpcomingBookings } from '@/hooks/useUpcomingBookings';
import { hasCode } from '@/services/api-error';

function ShiftHeader({ shift }: { shift: FeedShift | undefined }): ReactNode {
  const { t, locale } = useText();
  const shareShift = useShareShift();
  if (!shift) return <StackHeader title={t('shift.title')} />;
  return (
    <StackHeader
      title={ROLES[shift.roleId].name[locale]}
      subtitle={shift.site.name}
      action={{ icon: Share2, label: t('shift.share.action'), onPress: () => void shareShift(shift) }}
    />
  );
}

function ShiftContent({ fetchedShift }: { fetchedShift: FeedShift }): ReactNode {
  const navigation = useNavigation();
  const { shift } = useLiveShift(fetchedShift);
  const { data: bookings = [] } = useUpcomingBookings();
  const heldShiftIds = bookings.map((booking) => booking.shiftId);
  const isHeld = heldShiftIds.includes(shift.id);
  const hasStarted = epochMs(shift.startAt) <= useNow();
  return (
    <>
      <Body>
        <ShiftPayCard
          shift={shift}
          badge={(isHeld || !hasStarted) && <AvailabilityPill shift={shift} isHeld={isHeld} />}
        />
        <ShiftFacts shift={shift} phase="browsing" />
        <SiteMap site={shift.site} />
        <OtherDayShifts
          shiftId={shift.id}
          heldShiftIds={heldShiftIds}
          onSelect={(id) => navigation.dispatch(StackActions.push('Shift', { id }))}
        />
      </Body>
      <BookingFooter shift={shift} />
    </>
  );
}

function ShiftNotFound(): ReactNode {
  const { t } = useText();
  return (
    <Body>
      <EmptyState icon={SearchX} title={t('shift.notFound.title')} body={t('shift.notFound.body')}>
        <BrowseShiftsButton />
      </EmptyState>
    </Body>
  );
}

export function ShiftScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useShiftDetail(route.params.id);
  return (
    <Screen header={<ShiftHeader shift={query.data} />} showsSaved={query.data !== undefined}>
      {hasCode(query.error, 'not_found') ? (
        <ShiftNotFound />
      ) : (
        <Loaded query={query}>{(shift) => <ShiftContent key={shift.id} fetchedShift={shift} />}</Loaded>
      )}
    </Screen>
  );
}
