import type { EarningsSummary } from '@relevo/domain/api/payouts';
import { formatMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { MoneyCard } from '../MoneyCard';
import { Text } from '../Text';

function Subtotal({ kind, cents }: { kind: 'pending' | 'approved'; cents: number }): ReactNode {
  const { t, locale } = useText();
  return (
    <View accessible style={styles.subtotal}>
      <Text color={colors.onNavyMuted}>{t(`earnings.${kind}`)}</Text>
      <Text variant="amount" color={colors.card}>
        {formatMoney(cents, locale)}
      </Text>
      <Text variant="tiny" color={colors.onNavyMuted}>
        {t(`earnings.${kind}Hint`)}
      </Text>
    </View>
  );
}

export function EarningsCard({ summary }: { summary: EarningsSummary }): ReactNode {
  const { t } = useText();
  return (
    <MoneyCard label={t('earnings.paid')} cents={summary.paidCents}>
      <View style={styles.subtotals}>
        <Subtotal kind="pending" cents={summary.pendingCents} />
        <Subtotal kind="approved" cents={summary.approvedCents} />
      </View>
    </MoneyCard>
  );
}

const styles = StyleSheet.create({
  subtotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.navyRaised,
  },
  subtotal: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
