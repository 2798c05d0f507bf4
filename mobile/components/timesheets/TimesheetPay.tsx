import type { Timesheet } from '@relevo/domain/api/timesheet';
import { getBookingPay } from '@relevo/domain/booking-pay';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Text } from '../Text';

export function TimesheetPay({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { locale } = useText();
  const pay = getBookingPay(timesheet, useNow());
  if (!pay || pay.state === 'estimated') return null;
  return (
    <View style={styles.pay}>
      <Text variant="barTitle" color={colors.navy}>
        {formatMoney(pay.amountCents, locale)}
      </Text>
      <Text variant="caption" muted>
        {formatDuration(pay.minutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ pay: { alignItems: 'flex-end' } });
