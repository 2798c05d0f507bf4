import { useNavigation } from '@react-navigation/native';
import { DELETION_GRACE_DAYS } from '@relevo/domain/deletion';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import { colors } from '@/constants/theme';
import { useStage } from '@/hooks/useStage';
import { useText } from '@/hooks/useText';

const SECTIONS = [
  { key: 'profile', icon: UserRound, tone: 'navy' },
  { key: 'location', icon: MapPin, tone: 'warehouse' },
  { key: 'documents', icon: FileText, tone: 'hospitality' },
  { key: 'shifts', icon: CalendarCheck, tone: 'info' },
  { key: 'pay', icon: Wallet, tone: 'good' },
  { key: 'messages', icon: Bell, tone: 'warning' },
  { key: 'device', icon: Smartphone, tone: 'facilities' },
  { key: 'retention', icon: Archive, tone: 'navy' },
] as const;

export function DataUseScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const isSignedIn = useStage() !== 'signedOut';
  return (
    <Screen header={<StackHeader title={t('signIn.dataUse')} />}>
      <Body>
        <Card navy>
          <IconTile icon={ShieldCheck} tone="money" />
          <Text variant="amount" color={colors.card}>
            {t('privacy.summary.title')}
          </Text>
          <Text color={colors.onNavyMuted}>{t('privacy.summary.body')}</Text>
        </Card>
        {SECTIONS.map(({ key, icon, tone }) => (
          <Card key={key}>
            <TitleRow
              lead={<IconTile icon={icon} tone={tone} size={40} />}
              title={t(`privacy.sections.${key}.title`)}
            />
            <Text muted>{t(`privacy.sections.${key}.body`, { days: DELETION_GRACE_DAYS })}</Text>
          </Card>
        ))}
        {isSignedIn && (
          <Button
            variant="tinted"
            label={t('privacy.deletion.title')}
            onPress={() => navigation.navigate('Deletion')}
          />
        )}
      </Body>
    </Screen>
  );
}
