import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TimesheetSummary } from '@/components/attendance/TimesheetSummary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Loaded } from '@/components/states/Loaded';
import { useBookingDetail } from '@/hooks/useBookingDetail';
import { useText } from '@/hooks/useText';

export function TimesheetScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useText();
  const query = useBookingDetail(route.params.id);
  return (
    <Screen
      header={<StackHeader title={t('attendance.timesheet.title')} subtitle={query.data?.shift.site.name} />}
    >
      <Loaded query={query}>
        {(booking) => <TimesheetSummary booking={booking} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
