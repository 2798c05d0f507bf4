import { formatInstant } from '@relevo/domain/format';
import { getTierProgress } from '@relevo/domain/tier-progress';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactNode } from 'react';
import { DeletionPendingBanner } from '@/components/deletion/DeletionPendingBanner';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { MenuRow } from '@/components/MenuRow';
import { MyWeekMenuRow } from '@/components/my-week/MyWeekMenuRow';
import { AccountMenu } from '@/components/profile/AccountMenu';
import { LedgerMenuRow } from '@/components/reputation/LedgerMenuRow';
import { NextTierCard } from '@/components/reputation/NextTierCard';
import { PerkList } from '@/components/reputation/PerkList';
import { StandingCard } from '@/components/reputation/StandingCard';
import { TopTierCard } from '@/components/reputation/TopTierCard';
import { RolesMenuRow } from '@/components/roles/RolesMenuRow';
import { getDeviceTimeZone } from '@/device/time-zone';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';
import { refreshTopics } from '@/state/query-client';
import { useAccount } from '@/state/session';

export function ProfileScreen(): ReactNode {
  const { t, locale } = useText();
  const user = useMe();
  const tierProgress = getTierProgress(user);
  const month = formatInstant(user.createdAt, getDeviceTimeZone(), 'monthYear', locale);
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Profile')} subtitle={t('reputation.memberSince', { month })} />
      }
    >
      <Body onRefresh={() => refreshTopics('me', 'roles', 'reputation', 'shifts')}>
        <DeletionPendingBanner />
        {user.isOps && (
          <MenuRow
            icon={LayoutDashboard}
            title={t('reputation.menu.desk')}
            onPress={() => useAccount.setState({ asWorker: false })}
          />
        )}
        <StandingCard worker={user} />
        {tierProgress ? <NextTierCard progress={tierProgress} /> : <TopTierCard />}
        <RolesMenuRow />
        <MyWeekMenuRow />
        <LedgerMenuRow />
        <PerkList workerTier={user.tier} />
        <AccountMenu />
      </Body>
    </Screen>
  );
}
