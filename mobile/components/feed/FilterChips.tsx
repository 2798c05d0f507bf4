import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { countActiveFilters, setFitsWeekFilter, useFeedFilters } from '@/state/feed-filters';
import { Chip } from '../Chip';
import { Strip } from '../layout/Strip';
import { IndustryChips } from './IndustryChips';

export function FilterChips({ onOpenFilters }: { onOpenFilters: () => void }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { weekMask } = useMe();
  const filters = useFeedFilters();
  const count = countActiveFilters(filters);

  function handleFitsWeekPress(): void {
    if (weekMask === 0 && !filters.fitsWeek) navigation.navigate('MyWeek', { enableFilter: 'yes' });
    else setFitsWeekFilter(!filters.fitsWeek);
  }

  return (
    <Strip>
      <Chip
        icon={SlidersHorizontal}
        label={count > 0 ? t('feed.filters.titleWithCount', { count }) : t('feed.filters.title')}
        onPress={onOpenFilters}
      />
      <Chip label={t('feed.fitsWeek')} selected={filters.fitsWeek === true} onPress={handleFitsWeekPress} />
      <IndustryChips
        value={filters.industry}
        onChange={(industry) => useFeedFilters.setState({ industry })}
      />
    </Strip>
  );
}
