import { CHECK_IN_RADIUS_M } from '@relevo/domain/geo';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { colors, fonts, tones } from '@/constants/theme';

/** Shown where there is no map service: the marker and its check-in ring. The streets are not the real ones. */
export function SiteDrawing(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 640 168" preserveAspectRatio="xMidYMid slice">
      <Rect width={640} height={168} fill={colors.navyTint} />
      <G transform="rotate(-9 320 84)">
        <Rect x={164} y={18} width={56} height={42} rx={6} fill={tones.good.wash} />
        <Rect x={420} y={118} width={56} height={42} rx={6} fill={tones.good.wash} />
        <Rect x={36} y={68} width={56} height={42} rx={6} fill={colors.tabPill} />
        <Rect x={484} y={68} width={56} height={42} rx={6} fill={colors.tabPill} />
        <Path
          d="M-40-36h720M-40 14h720M-40 64h720M-40 164h720M-40 214h720M32-80v330M96-80v330M160-80v330M224-80v330M352-80v330M416-80v330M480-80v330M544-80v330M608-80v330"
          stroke={colors.card}
          strokeWidth={5}
        />
        <Path d="M-40 114h720M288-80v330" stroke={colors.card} strokeWidth={12} />
      </G>
      <Circle
        cx={320}
        cy={86}
        r={68}
        fill={colors.navy}
        fillOpacity={0.08}
        stroke={colors.navy}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
      <Circle cx={320} cy={90} r={6} fill={colors.navy} fillOpacity={0.2} />
      <Path d="M320 90c-10-11-17-19-17-28a17 17 0 0 1 34 0c0 9-7 17-17 28z" fill={colors.navy} />
      <Circle cx={320} cy={62} r={6.5} fill={colors.money} />
      <Rect x={360} y={104} width={54} height={24} rx={12} fill={colors.navy} />
      <SvgText x={387} y={120} textAnchor="middle" fontFamily={fonts.bold} fontSize={12} fill={colors.card}>
        {`${CHECK_IN_RADIUS_M} m`}
      </SvgText>
    </Svg>
  );
}
