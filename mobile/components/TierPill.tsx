import { TIER_NAMES, type Tier } from '@relevo/domain/reputation';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Pill } from './Pill';

export function TierPill({ tier }: { tier: Tier }): ReactNode {
  const { locale } = useText();
  return <Pill icon={Award} label={TIER_NAMES[tier][locale]} tone={tier === 'new' ? 'navy' : 'money'} />;
}
