import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { MenuRow } from '../MenuRow';

export function DataUseMenuRow(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={ShieldCheck}
      tone="facilities"
      title={t('reputation.menu.dataUse')}
      status={t('reputation.menu.dataUseHint')}
      onPress={() => navigation.navigate('DataUse')}
    />
  );
}
