import type { Point } from '@relevo/domain/geo';
import { formatRateRange, summarizeDemand } from '@relevo/domain/shift-demand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMe } from '@/hooks/useMe';
import { useNearbyShiftSummary } from '@/hooks/useNearbyShiftSummary';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { Text } from '../Text';

const DEBOUNCE_MS = 150;

interface Props {
  /** Undefined until the ZIP code resolves. */
  home: Point | undefined;
  radiusKm: number;
}

/** The count and pay range of the open shifts within `radiusKm` of `home`. */
export function RadiusPreview({ home, radiusKm }: Props): ReactNode {
  const { t, locale } = useText();
  const { tier } = useMe();
  const debouncedRadiusKm = useDebouncedValue(radiusKm, DEBOUNCE_MS);
  const summary = useNearbyShiftSummary(
    home && { lat: home.lat, lng: home.lng, radiusKm: debouncedRadiusKm },
  );

  if (!home)
    return (
      <Callout tone="muted" icon={MapPin}>
        {t('profile.radiusPreview.needsPostcode')}
      </Callout>
    );
  if (summary.isError) {
    return (
      <Callout tone="muted" action={{ label: t('common.retry'), onPress: () => void summary.refetch() }}>
        {t('profile.radiusPreview.error')}
      </Callout>
    );
  }
  if (!summary.data) return <Callout icon={Search}>{t('profile.radiusPreview.loading')}</Callout>;

  const demand = summarizeDemand(summary.data, tier);
  if (!demand)
    return (
      <Callout tone="warning" icon={Search}>
        {t('profile.radiusPreview.empty')}
      </Callout>
    );
  return (
    <Callout icon={Sparkles}>
      <Text variant="label" color={colors.navy}>
        {t('roles.openShiftCount', { count: demand.shiftCount })}
      </Text>{' '}
      {t('profile.radiusPreview.rateRange', { rateRange: formatRateRange(demand, locale) })}
    </Callout>
  );
}
