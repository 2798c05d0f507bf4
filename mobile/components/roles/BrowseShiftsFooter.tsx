import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';

export function BrowseShiftsFooter(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Footer>
      <Button
        label={t('roles.browseShifts')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true })}
      />
    </Footer>
  );
}
