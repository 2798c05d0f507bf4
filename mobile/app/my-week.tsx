import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormError } from '@/components/form/FormError';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Body } from '@/components/layout/Body';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { WeekGrid } from '@/components/my-week/WeekGrid';
import { DiscardGuard } from '@/components/overlay/DiscardGuard';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useOffline } from '@/state/connection';
import { setFitsWeekFilter, useFeedFilters } from '@/state/feed-filters';
import { showToast } from '@/state/toast';

export function MyWeekScreen({ route }: StaticScreenProps<{ enableFilter?: 'yes' } | undefined>): ReactNode {
  const { t, explain } = useText();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const savedWeekMask = useMe().weekMask;
  const isFilterEnabled = useFeedFilters((filters) => filters.fitsWeek === true);
  const updateProfile = useUpdateProfile();
  const [weekMask, setWeekMask] = useState(savedWeekMask);
  const [fitsWeek, setFitsWeek] = useState(isFilterEnabled || route.params?.enableFilter === 'yes');

  // Navigates in an effect, after DiscardGuard has rendered without unsaved changes.
  useEffect(() => {
    if (updateProfile.isSuccess) navigation.goBack();
  }, [updateProfile.isSuccess, navigation]);

  function handleSaved(): void {
    setFitsWeekFilter(fitsWeek && weekMask !== 0);
    showToast(t('feed.myWeek.saved'));
  }

  return (
    <Screen header={<StackHeader title={t('feed.myWeek.title')} subtitle={t('feed.myWeek.subtitle')} />}>
      <Body>
        <Text muted>{t('feed.myWeek.instructions')}</Text>
        <WeekGrid weekMask={weekMask} onChange={setWeekMask} />
        <Card>
          <SwitchRow
            title={t('feed.fitsWeek')}
            subtitle={t('feed.myWeek.filterHint')}
            value={fitsWeek}
            onChange={setFitsWeek}
          />
        </Card>
      </Body>
      <Footer>
        <FormError error={updateProfile.error ? explain(updateProfile.error) : undefined} />
        <Button
          label={t('common.save')}
          loading={updateProfile.isPending}
          disabled={isOffline}
          note={isOffline ? t('common.needsConnection') : undefined}
          onPress={() => updateProfile.mutate({ weekMask }, { onSuccess: handleSaved })}
        />
      </Footer>
      <DiscardGuard unsaved={weekMask !== savedWeekMask} />
    </Screen>
  );
}
