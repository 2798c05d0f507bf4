import { formatShortMoney } from '@relevo/domain/format';
import { TIER_NAMES } from '@relevo/domain/reputation';
import type { TierProgress } from '@relevo/domain/tier-progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { useTierShifts } from '@/hooks/useTierShifts';
import { Card } from '../Card';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { RequirementBar } from './RequirementBar';

export function NextTierCard({ progress }: { progress: TierProgress }): ReactNode {
  const { t, locale } = useText();
  const tierShifts = useTierShifts(progress.nextTier);
  const tier = TIER_NAMES[progress.nextTier][locale];

  function formatTitle(): string {
    const [firstUnmet, secondUnmet] = progress.requirements.filter((requirement) => !requirement.isMet);
    if (firstUnmet?.metric !== 'completedCount' || secondUnmet)
      return t('reputation.nextTier.title', { tier });
    return t('reputation.nextTier.shiftsRemaining', {
      tier,
      count: firstUnmet.required - firstUnmet.current,
    });
  }

  function formatSubtitle(): string {
    if (!tierShifts) return t('reputation.nextTier.opensUnknown', { tier });
    if (tierShifts.shiftCount === 0) return t('reputation.nextTier.opensNone', { tier });
    const rate = formatShortMoney(tierShifts.maxRateCents, locale);
    return t('reputation.nextTier.opens', { tier, rate, count: tierShifts.shiftCount });
  }

  return (
    <Card>
      <View>
        <SectionTitle>{formatTitle()}</SectionTitle>
        <Text variant="caption" muted>
          {formatSubtitle()}
        </Text>
      </View>
      {progress.requirements.map((requirement) => (
        <RequirementBar key={requirement.metric} requirement={requirement} />
      ))}
    </Card>
  );
}
