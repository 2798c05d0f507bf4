import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ShiftFilter } from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import { isCalendarDate } from '@relevo/domain/calendar-date';
import { capitalised, formatInstant } from '@relevo/domain/format';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { NoUpcomingShifts } from '@/components/ops-shifts/NoUpcomingShifts';
import { OpsShiftDetail } from '@/components/ops-shifts/OpsShiftDetail';
import { OpsShiftList } from '@/components/ops-shifts/OpsShiftList';
import { PostShiftButton } from '@/components/ops-shifts/PostShiftButton';
import { ShiftFilters } from '@/components/ops-shifts/ShiftFilters';
import { EmptyState } from '@/components/states/EmptyState';
import { useListSelection } from '@/hooks/useListSelection';
import { useOpsShifts } from '@/hooks/useOpsShifts';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

/** The filter is held in the route params, so that Today and Sites can open a filtered list. */
export function OpsShiftsScreen({ route }: StaticScreenProps<ShiftFilter | undefined>): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const { selectedId, openItem } = useListSelection('OpsShift');
  const { date, siteId, status } = route.params ?? {};
  // A date input reports incomplete years while the user types.
  const query = useOpsShifts({ siteId, status, date: date && isCalendarDate(date) ? date : undefined });

  function updateFilter(changes: ShiftFilter): void {
    navigation.dispatch(CommonActions.setParams(changes));
  }

  function getSectionTitle(shift: Shift): string {
    return capitalised(formatInstant(shift.startAt, shift.site.timeZone, 'longDay', locale));
  }

  const noMatches = (
    <EmptyState
      icon={CalendarSearch}
      title={t('opsShifts.list.noMatchTitle')}
      body={t('opsShifts.list.noMatchBody')}
    >
      <Button
        variant="tinted"
        label={t('opsShifts.list.clearFilters')}
        onPress={() => updateFilter({ date: undefined, siteId: undefined, status: undefined })}
      />
    </EmptyState>
  );
  const noSelection = itemsOf(query.data).length > 0 && (
    <EmptyState
      icon={Users}
      title={t('opsShifts.list.noSelectionTitle')}
      body={t('opsShifts.list.noSelectionBody')}
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.OpsShifts')}
          subtitle={t('opsShifts.list.subtitle')}
          action={<PostShiftButton compact />}
        />
      }
    >
      <SplitView
        selectedId={selectedId}
        detail={selectedId ? <OpsShiftDetail key={selectedId} shiftId={selectedId} /> : noSelection}
      >
        <OpsShiftList
          query={query}
          getSectionTitle={getSectionTitle}
          header={<ShiftFilters filter={{ date, siteId, status }} onChange={updateFilter} />}
          empty={date || siteId || status ? noMatches : <NoUpcomingShifts />}
          selectedId={selectedId}
          onOpen={openItem}
        />
      </SplitView>
    </Screen>
  );
}
