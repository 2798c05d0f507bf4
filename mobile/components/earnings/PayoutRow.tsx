import { useNavigation } from '@react-navigation/native';
import type { Payout } from '@relevo/domain/api/payouts';
import { formatInstant, formatMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PayoutStatusPill } from './PayoutStatusPill';

export function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const fixEmailAction = {
    label: t('earnings.fixEmail'),
    onPress: () => navigation.navigate('Settings', { focus: 'payoutEmail' }),
  };
  // The card itself is not pressable, because a screen reader cannot reach a button nested in another.
  return (
    <Card style={styles.card}>
      <Tappable onPress={() => navigation.navigate('Payout', { id: payout.id })}>
        <Row spread wrap style={styles.summary}>
          <View>
            <Text variant="rowTitle">
              {formatInstant(payout.createdAt, payout.timeZone, 'monthDay', locale)}
            </Text>
            <Text variant="caption" muted>
              {t('common.shiftCount', { count: payout.bookingIds.length })}
            </Text>
          </View>
          <Row gap={space.md}>
            <PayoutStatusPill status={payout.status} />
            <Text variant="amount">{formatMoney(payout.amountCents, locale)}</Text>
          </Row>
        </Row>
      </Tappable>
      {payout.status === 'failed' && (
        <View style={styles.failure}>
          <Callout tone="bad" action={fixEmailAction}>
            {payout.failureReason}
          </Callout>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: space.lg },
  failure: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
