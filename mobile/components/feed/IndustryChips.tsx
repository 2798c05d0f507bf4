import { INDUSTRIES, type Industry } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Chip } from '../Chip';

interface Props {
  value: Industry | undefined;
  onChange: (industry: Industry | undefined) => void;
}

/** Selects at most one industry. Pressing the selected chip clears it. */
export function IndustryChips({ value, onChange }: Props): ReactNode {
  const { t } = useText();
  return INDUSTRIES.map((industry) => (
    <Chip
      key={industry}
      label={t(`common.industry.${industry}`)}
      selected={industry === value}
      onPress={() => onChange(industry === value ? undefined : industry)}
    />
  ));
}
