import { useNavigation } from '@react-navigation/native';
import { formatContact } from '@relevo/domain/contact';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { MenuRow } from '@/components/MenuRow';
import { formatCappedCount } from '@/components/ops-today/capped-count';
import { Pill } from '@/components/Pill';
import { DataUseMenuRow } from '@/components/profile/DataUseMenuRow';
import { LanguageSwitch } from '@/components/profile/LanguageSwitch';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { SectionTitle } from '@/components/SectionTitle';
import { useDirectoryCounts } from '@/hooks/useDirectoryCounts';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { useWaitingCounts } from '@/hooks/useWaitingCounts';
import { TAB_ICONS } from '@/navigation/tabs';
import { useAccount } from '@/state/session';

const MENU_ITEMS = [
  { tab: 'OpsPayouts', tone: 'good', isQueue: true },
  { tab: 'OpsReviews', tone: 'warning', isQueue: true },
  { tab: 'OpsWorkers', tone: 'info', isQueue: false },
  { tab: 'OpsSites', tone: 'hospitality', isQueue: false },
] as const;

export function OpsMoreScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { authId, hasProfile } = useMe();
  const waitingCounts = useWaitingCounts();
  const directoryCounts = useDirectoryCounts();
  const counts = {
    ...waitingCounts,
    OpsWorkers: directoryCounts?.workerCount,
    OpsSites: directoryCounts?.siteCount,
  };

  return (
    <Screen header={<TabHeader title={t('common.tabs.OpsMore')} subtitle={formatContact(authId)} />}>
      <Body>
        {MENU_ITEMS.map(({ tab, tone, isQueue }) => {
          const count = counts[tab] ?? 0;
          const formattedCount = formatCappedCount(count);
          return (
            <MenuRow
              key={tab}
              icon={TAB_ICONS[tab]}
              tone={tone}
              title={t(`common.tabs.${tab}`)}
              status={
                count > 0
                  ? t(`opsMore.${tab}.status`, { count, formattedCount })
                  : t(`opsMore.${tab}.description`)
              }
              badge={isQueue && count > 0 && <Pill tone="money" label={formattedCount} />}
              onPress={() => navigation.navigate('Desk', { screen: tab })}
            />
          );
        })}
        <SectionTitle>{t('opsMore.account')}</SectionTitle>
        <Card>
          <LanguageSwitch />
        </Card>
        {hasProfile && (
          <MenuRow
            icon={ArrowLeftRight}
            title={t('opsMore.workerView')}
            status={t('opsMore.workerViewDescription')}
            onPress={() => useAccount.setState({ asWorker: true })}
          />
        )}
        <DataUseMenuRow />
        <SignOutButton />
      </Body>
    </Screen>
  );
}
