import { useNavigation } from '@react-navigation/native';
import { MAX_RADIUS_KM } from '@relevo/domain/fields/profile';
import type { FeedFilters } from '@relevo/domain/visibility';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useShiftCount } from '@/hooks/useShiftCount';
import { useText } from '@/hooks/useText';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useWiderRadius } from '@/hooks/useWiderRadius';
import { useOffline } from '@/state/connection';
import { countActiveFilters } from '@/state/feed-filters';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { FormError } from '../form/FormError';
import { EmptyState } from '../states/EmptyState';
import { TextButton } from '../TextButton';

const NO_FILTERS: FeedFilters = {};

interface Props {
  filters: FeedFilters;
  onClearFilters: () => void;
}

function NoNearbyShifts({ filters }: Pick<Props, 'filters'>): ReactNode {
  const { t, explain } = useText();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const canWiden = useMe().radiusKm < MAX_RADIUS_KM;
  const updateProfile = useUpdateProfile();
  const { radiusKm, shiftCount } = useWiderRadius(filters);
  return (
    <EmptyState
      icon={MapPinned}
      title={t('feed.empty.title')}
      body={shiftCount === 0 ? t('feed.empty.noneWithin', { radiusKm }) : undefined}
    >
      {shiftCount ? (
        <Callout icon={Sparkles}>{t('feed.empty.moreWithin', { count: shiftCount, radiusKm })}</Callout>
      ) : null}
      <FormError error={updateProfile.error ? explain(updateProfile.error) : undefined} />
      {canWiden ? (
        <Button
          label={t('feed.empty.widenRadius', { radiusKm })}
          loading={updateProfile.isPending}
          disabled={isOffline}
          note={isOffline ? t('common.needsConnection') : undefined}
          onPress={() => updateProfile.mutate({ radiusKm })}
        />
      ) : (
        <Button label={t('feed.empty.changeArea')} onPress={() => navigation.navigate('Settings')} />
      )}
      <TextButton label={t('feed.empty.addRoles')} onPress={() => navigation.navigate('Roles')} />
    </EmptyState>
  );
}

function NoMatchingShifts({ filters, onClearFilters }: Props): ReactNode {
  const { t } = useText();
  const unfilteredCount = useShiftCount(NO_FILTERS);
  if (unfilteredCount === 0) return <NoNearbyShifts filters={filters} />;
  return (
    <EmptyState
      icon={SlidersHorizontal}
      title={t('feed.noMatch.title')}
      body={unfilteredCount ? t('feed.noMatch.body', { count: unfilteredCount }) : undefined}
    >
      <Button label={t('feed.noMatch.clear')} onPress={onClearFilters} />
    </EmptyState>
  );
}

export function EmptyFeed({ filters, onClearFilters }: Props): ReactNode {
  if (countActiveFilters(filters) === 0) return <NoNearbyShifts filters={filters} />;
  return <NoMatchingShifts filters={filters} onClearFilters={onClearFilters} />;
}
