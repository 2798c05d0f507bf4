import type { StaticScreenProps } from '@react-navigation/native';
import { ATTENDANCE_FILTERS, type AttendanceFilter } from '@relevo/domain/ops-today';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { Segmented } from '@/components/form/Segmented';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { RosterActionDialog, type RosterAction } from '@/components/ops-shifts/RosterActionDialog';
import { RosterCard } from '@/components/ops-shifts/RosterCard';
import { ShiftLink } from '@/components/ops-today/ShiftLink';
import { EmptyState } from '@/components/states/EmptyState';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useAttendanceList } from '@/hooks/useOpsToday';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

export function OpsAttendanceScreen({ route }: StaticScreenProps<{ state: AttendanceFilter }>): ReactNode {
  const { t } = useText();
  const nowMs = useNow();
  // A deep link can contain any string.
  const [state, setState] = useState(
    ATTENDANCE_FILTERS.includes(route.params.state) ? route.params.state : 'checked_in',
  );
  const [action, setAction] = useState<RosterAction>();
  const query = useAttendanceList(state);
  const options = ATTENDANCE_FILTERS.map((value) => ({
    value,
    label: t(`opsToday.attendance.${value}.label`),
  }));

  return (
    <Screen header={<StackHeader title={t('opsToday.attendance.title')} subtitle={t('opsToday.rightNow')} />}>
      <PagedList
        query={query}
        rows={itemsOf(query.data)}
        header={
          <>
            <Segmented
              tabs
              label={t('opsToday.attendance.title')}
              options={options}
              value={state}
              onChange={setState}
            />
            <Text variant="caption" muted>
              {t(`opsToday.attendance.${state}.description`)}
            </Text>
          </>
        }
        renderRow={(entry) => (
          <RosterCard entry={entry} nowMs={nowMs} onAction={setAction}>
            <ShiftLink shift={entry.shift} />
          </RosterCard>
        )}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t(`opsToday.attendance.${state}.empty`)}
            body={t('opsToday.attendance.emptyBody')}
          />
        }
      />
      {action && <RosterActionDialog action={action} onClose={() => setAction(undefined)} />}
    </Screen>
  );
}
