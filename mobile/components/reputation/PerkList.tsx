import { meetsTier, TIER_NAMES, TIERS, type Tier } from '@relevo/domain/reputation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { FactList, type Fact } from '../FactList';
import { SectionTitle } from '../SectionTitle';

/** A tier's only perk is access to the shifts that require it. */
export function PerkList({ workerTier }: { workerTier: Tier }): ReactNode {
  const { t, locale } = useText();

  function toPerk(tier: Tier): Fact {
    const title = t(`reputation.perks.${tier}`);
    if (meetsTier(workerTier, tier))
      return { icon: CircleCheck, title, detail: t('reputation.perks.unlocked') };
    return { icon: Lock, title, detail: t('reputation.perks.locked', { tier: TIER_NAMES[tier][locale] }) };
  }

  return (
    <>
      <SectionTitle>{t('reputation.perks.title')}</SectionTitle>
      <FactList facts={TIERS.map(toPerk)} />
    </>
  );
}
