import { shownRating, TIER_REQUIREMENTS } from '@relevo/domain/reputation';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { TitleRow } from '../TitleRow';

export function TopTierCard(): ReactNode {
  const { t } = useText();
  const { ratingAvg, reliability } = TIER_REQUIREMENTS.top;
  return (
    <Card>
      <TitleRow
        lead={<IconTile icon={Award} tone="money" />}
        title={t('reputation.topTier.title')}
        subtitle={t('reputation.topTier.body', { rating: shownRating(ratingAvg), reliability })}
      />
    </Card>
  );
}
