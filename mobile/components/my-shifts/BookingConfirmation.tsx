import type { Booking } from '@relevo/domain/api/booking';
import { formatMoney } from '@relevo/domain/format';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useText } from '@/hooks/useText';
import { AddToCalendarButton } from '../booking/AddToCalendarButton';
import { formatCancellationTerms } from '../booking/booking-text';
import { ShiftSummary } from '../booking/ShiftSummary';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Text } from '../Text';

interface Props {
  booking: Booking;
  now: number;
  onDismiss: () => void;
}

export function BookingConfirmation({ booking, now, onDismiss }: Props): ReactNode {
  const { t, locale } = useText();
  const title = t('bookings.confirmation.title');
  useAnnouncement(title);
  return (
    <Card>
      <Row aria-live="polite" gap={space.md} style={styles.banner}>
        <View style={styles.icon}>
          <Check size={22} strokeWidth={3} color={colors.card} />
        </View>
        <View style={styles.heading}>
          <Text variant="barTitle" color={tones.good.ink}>
            {title}
          </Text>
          <Text variant="caption" color={tones.good.ink}>
            {t('bookings.confirmation.pay', { amount: formatMoney(booking.shift.estimatedCents, locale) })}
          </Text>
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
      </Row>
      <ShiftSummary shift={booking.shift} />
      <AddToCalendarButton booking={booking} />
      <Text variant="caption" muted centered>
        {formatCancellationTerms(booking, now, locale)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: -space.lg,
    marginHorizontal: -space.lg,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
    backgroundColor: tones.good.wash,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
  heading: { flex: 1 },
});
