import { formatDuration, formatKm } from '@relevo/domain/format';
import type { TravelWarning } from '@relevo/domain/travel-gap';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';

export function TravelWarnings({ warnings }: { warnings: TravelWarning[] }): ReactNode {
  const { t, locale } = useText();
  return warnings.map(({ order, siteName, gapMinutes, distanceKm }) => (
    <Callout key={`${order}-${gapMinutes}`} tone="warning" icon={Route}>
      {t(gapMinutes === 0 ? 'bookings.travel.noGap' : `bookings.travel.${order}`, {
        site: siteName,
        distance: formatKm(distanceKm, locale),
        gap: formatDuration(gapMinutes),
      })}
    </Callout>
  ));
}
