import { RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Text } from '../Text';
import { formatReliabilityChange } from './format-change';
import { MetricRow } from './MetricRow';

const SCORED_REASONS = ['completed', 'late_cancel', 'no_show'] as const;

/** The current reliability score and the events that change it. */
export function ReliabilityCard({ reliability }: { reliability: number }): ReactNode {
  const { t } = useText();
  const metrics = SCORED_REASONS.map((reason) => ({
    value: formatReliabilityChange(RELIABILITY_CHANGE[reason]),
    label: t(`reputation.ledger.rule.${reason}`),
  }));
  return (
    <Card navy>
      <View accessible>
        <Text color={colors.onNavyMuted}>{t('reputation.ledger.score')}</Text>
        <Text variant="money" color={colors.money}>
          {reliability}
        </Text>
      </View>
      <MetricRow metrics={metrics} />
    </Card>
  );
}
