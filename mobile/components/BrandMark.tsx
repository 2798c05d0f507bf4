import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** An R whose leg hands on to the next shift. assets/mark.svg is the same drawing, for the icons. */
export function BrandMark({ size = 40 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.money} />
      <Path
        d="M16 36V12h9.5a7 7 0 0 1 0 14H23l10 10m0-7v7h-7"
        fill="none"
        stroke={colors.navy}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
