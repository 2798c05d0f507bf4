import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import type { FeedShift } from '@relevo/domain/api/feed';
import { overlaps } from '@relevo/domain/time';
import { isQualifiedForShift } from '@relevo/domain/visibility';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space, tones } from '@/constants/theme';
import { useLiveShift } from '@/hooks/useLiveShift';
import { useMe } from '@/hooks/useMe';
import { useShiftDetail } from '@/hooks/useShiftDetail';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { AvailabilityPill } from '../shift/AvailabilityPill';
import { ShiftCard } from '../shift/ShiftCard';
import { Text } from '../Text';

/** Fits every availability label, so that a live update cannot rewrap the row and change its height. */
const BADGE_MIN_WIDTH = 84;

interface Props {
  shift: FeedShift;
  bookings: Booking[] | undefined;
  isNew: boolean;
  isDelisted: boolean;
}

function FeedShiftCard({ shift, bookings = [], isNew, isDelisted }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const me = useMe();
  const { fontScale } = useWindowDimensions();
  const isUnavailable = shift.status === 'open' && (isDelisted || !isQualifiedForShift(me, shift));
  const isHeld = bookings.some((booking) => booking.shiftId === shift.id);
  const overlappingBooking = isHeld ? undefined : bookings.find((booking) => overlaps(booking.shift, shift));

  const badge = (
    <Row gap={space.xs} style={[styles.badge, { minWidth: BADGE_MIN_WIDTH * fontScale }]}>
      {isNew && <Pill tone="money" label={t('feed.newBadge')} />}
      {isHeld || !isUnavailable ? (
        <AvailabilityPill shift={shift} isHeld={isHeld} />
      ) : (
        <Pill tone="muted" label={t('shift.availability.unavailable')} />
      )}
    </Row>
  );

  return (
    <ShiftCard
      shift={shift}
      distanceKm={shift.distanceKm}
      badge={badge}
      selected={isNew}
      onPress={() => navigation.navigate('Shift', { id: shift.id })}
    >
      {overlappingBooking && (
        <Row gap={6}>
          <CalendarX size={16} color={tones.warning.ink} />
          <Text variant="captionStrong" color={tones.warning.ink} style={styles.overlapText}>
            {t('feed.overlap', { site: overlappingBooking.shift.site.name })}
          </Text>
        </Row>
      )}
    </ShiftCard>
  );
}

/** A pulse has no site name, so a relocated shift is fetched while its row is mounted. */
function RelocatedShiftCard(props: Props): ReactNode {
  const detailQuery = useShiftDetail(props.shift.id);
  const { shift } = useLiveShift(detailQuery.data ?? props.shift);
  return <FeedShiftCard {...props} shift={shift} />;
}

export const FeedShiftRow = memo(function FeedShiftRow(props: Props): ReactNode {
  const { shift, isRelocated } = useLiveShift(props.shift);
  return isRelocated ? <RelocatedShiftCard {...props} /> : <FeedShiftCard {...props} shift={shift} />;
});

const styles = StyleSheet.create({
  badge: { justifyContent: 'flex-end', marginLeft: 'auto' },
  overlapText: { flex: 1 },
});
