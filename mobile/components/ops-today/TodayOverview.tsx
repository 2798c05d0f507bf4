import { useNavigation } from '@react-navigation/native';
import type { TodaySummary } from '@relevo/domain/api/ops-today';
import { UNFILLED_WINDOW_HOURS } from '@relevo/domain/ops-today';
import Building from 'lucide-react-native/icons/building';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useDirectoryCounts } from '@/hooks/useDirectoryCounts';
import { useText } from '@/hooks/useText';
import { DeletionPendingBanner } from '../deletion/DeletionPendingBanner';
import { MenuRow } from '../MenuRow';
import { SectionTitle } from '../SectionTitle';
import { AttendanceSummaryCard } from './AttendanceSummaryCard';
import { formatCappedCount } from './capped-count';
import { WaitingWorkGrid } from './WaitingWorkGrid';

export function TodayOverview({ summary }: { summary: TodaySummary }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const count = summary.unfilledSpotCount;
  const hasNoSites = useDirectoryCounts()?.siteCount === 0;
  return (
    <>
      <DeletionPendingBanner />
      {hasNoSites && (
        <MenuRow
          icon={Building}
          tone="hospitality"
          title={t('opsSites.empty.noSites.title')}
          status={t('opsToday.firstSiteHint')}
          onPress={() => navigation.navigate('OpsSite')}
        />
      )}
      <AttendanceSummaryCard summary={summary} />
      <MenuRow
        icon={UserPlus}
        tone={count > 0 ? 'warning' : 'good'}
        title={t('opsToday.unfilledCount', { count, formattedCount: formatCappedCount(count) })}
        status={t('opsToday.unfilledWindow', { hours: UNFILLED_WINDOW_HOURS })}
        onPress={() => navigation.navigate('Desk', { screen: 'OpsShifts', params: { status: 'unfilled' } })}
      />
      <SectionTitle>{t('opsToday.waiting.title')}</SectionTitle>
      <WaitingWorkGrid />
    </>
  );
}
