import type { User } from '@relevo/domain/api/user';
import { formatCount } from '@relevo/domain/format';
import { shownRating } from '@relevo/domain/reputation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { TierPill } from '../TierPill';
import { MetricRow } from './MetricRow';

interface Props {
  worker: Pick<User, 'name' | 'tier' | 'ratingAvg' | 'ratingCount' | 'completedCount' | 'reliability'>;
}

export function StandingCard({ worker }: Props): ReactNode {
  const { t, locale, formatUserName } = useText();
  const ratingMetric =
    worker.ratingCount === 0
      ? { value: '–', label: t('reputation.noRating') }
      : { value: shownRating(worker.ratingAvg), label: t('reputation.rating') };
  return (
    <Card navy>
      <Row spread wrap>
        <Text variant="heading" color={colors.card} style={styles.name}>
          {formatUserName(worker.name)}
        </Text>
        <TierPill tier={worker.tier} />
      </Row>
      <MetricRow
        metrics={[
          ratingMetric,
          { value: formatCount(worker.completedCount, locale), label: t('reputation.shiftsDone') },
          { value: String(worker.reliability), label: t('reputation.reliability') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
