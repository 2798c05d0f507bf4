import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';

export function BrowseShiftsButton({ variant }: { variant?: 'tinted' }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('roles.browseShifts')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true })}
    />
  );
}
