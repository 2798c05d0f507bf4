import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';
import { SectionTitle } from '../SectionTitle';
import { DataUseMenuRow } from './DataUseMenuRow';
import { LanguageSwitch } from './LanguageSwitch';
import { SignOutButton } from './SignOutButton';

export function AccountMenu(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { deletionRequestedAt } = useMe();
  return (
    <>
      <SectionTitle>{t('reputation.menu.account')}</SectionTitle>
      <Card>
        <LanguageSwitch />
      </Card>
      <MenuRow
        icon={Settings}
        title={t('profile.settingsTitle')}
        status={t('reputation.menu.settingsHint')}
        onPress={() => navigation.navigate('Settings')}
      />
      <DataUseMenuRow />
      <MenuRow
        icon={Trash}
        tone="bad"
        title={t('reputation.menu.deletion')}
        status={t(deletionRequestedAt ? 'reputation.menu.deletionPending' : 'reputation.menu.deletionHint')}
        onPress={() => navigation.navigate('Deletion')}
      />
      <SignOutButton />
    </>
  );
}
