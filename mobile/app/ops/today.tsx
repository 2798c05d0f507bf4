import { useNavigation } from '@react-navigation/native';
import type { TodaySummary } from '@relevo/domain/api/ops-today';
import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatDate } from '@relevo/domain/format';
import { epochMs } from '@relevo/domain/time';
import type { ReactNode } from 'react';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { NoUpcomingShifts } from '@/components/ops-shifts/NoUpcomingShifts';
import { OpsShiftList } from '@/components/ops-shifts/OpsShiftList';
import { PostShiftButton } from '@/components/ops-shifts/PostShiftButton';
import { TodayOverview } from '@/components/ops-today/TodayOverview';
import { Loaded } from '@/components/states/Loaded';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useLayout } from '@/hooks/useLayout';
import { useOpsShifts } from '@/hooks/useOpsShifts';
import { refreshToday, useTodaySummary } from '@/hooks/useOpsToday';
import { useText } from '@/hooks/useText';

export function OpsTodayScreen(): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const { narrow, wide } = useLayout();
  const today = useDeviceDate();
  const summaryQuery = useTodaySummary();
  const shiftsQuery = useOpsShifts({});

  function getSectionTitle(shift: Shift, nowMs: number): string {
    return t(epochMs(shift.startAt) <= nowMs ? 'opsShifts.status.in_progress' : 'opsToday.upcoming');
  }

  function renderContent(summary: TodaySummary): ReactNode {
    const overview = <TodayOverview summary={summary} />;
    const shiftList = (
      <OpsShiftList
        query={shiftsQuery}
        getSectionTitle={getSectionTitle}
        header={!wide && overview}
        empty={<NoUpcomingShifts />}
        onOpen={(id) => navigation.navigate('OpsShift', { id })}
        onRefresh={refreshToday}
      />
    );
    if (!wide) return shiftList;
    return (
      <SplitView detail={shiftList}>
        <Body onRefresh={refreshToday}>{overview}</Body>
      </SplitView>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.OpsToday')}
          subtitle={capitalised(formatDate(today, narrow ? 'day' : 'longDay', locale))}
          action={<PostShiftButton compact />}
        />
      }
    >
      <Loaded query={summaryQuery}>{renderContent}</Loaded>
    </Screen>
  );
}
