import { shownRating } from '@relevo/domain/reputation';
import type { RequirementProgress } from '@relevo/domain/tier-progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { LabelValueRow } from '../LabelValueRow';
import { ProgressBar } from '../ProgressBar';

export function RequirementBar({ requirement }: { requirement: RequirementProgress }): ReactNode {
  const { t } = useText();
  const { metric, current, required, isMet } = requirement;
  const formatValue = metric === 'ratingAvg' ? shownRating : String;
  const label = t(`reputation.requirement.${metric}`, { required: formatValue(required) });

  function formatStatus(): string {
    if (isMet) return t('reputation.requirement.met');
    if (metric === 'ratingAvg' && current === 0) return t('reputation.noRating');
    return t('reputation.requirement.progress', {
      current: formatValue(current),
      required: formatValue(required),
    });
  }

  return (
    <View style={styles.container}>
      <LabelValueRow label={label} value={formatStatus()} />
      <ProgressBar fraction={current / required} label={label} color={isMet ? colors.success : colors.navy} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: space.xs } });
