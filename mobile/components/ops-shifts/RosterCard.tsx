import { useNavigation } from '@react-navigation/native';
import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import { getAttendanceState, type AttendanceState } from '@relevo/domain/attendance';
import { formatDuration, formatInstant, formatTimeRange } from '@relevo/domain/format';
import { canRecordAttendance } from '@relevo/domain/recorded-attendance';
import { minutesBetween } from '@relevo/domain/time';
import { canMarkNoShow } from '@relevo/domain/timesheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { TierPill } from '../TierPill';
import { ToolbarButton } from '../ToolbarButton';
import type { RosterAction } from './RosterActionDialog';
import { WorkerContactRow } from './WorkerContactRow';

const TONE_BY_STATE: Record<AttendanceState, Tone> = {
  expected: 'info',
  late: 'warning',
  missing: 'bad',
  checked_in: 'good',
  checked_out: 'navy',
  no_show: 'bad',
  cancelled: 'muted',
};

interface Props {
  entry: RosterEntry;
  nowMs: number;
  onAction: (action: RosterAction) => void;
  children?: ReactNode;
}

export function RosterCard({ entry, nowMs, onAction, children }: Props): ReactNode {
  const { t, locale, formatUserName } = useText();
  const navigation = useNavigation();
  const { checkInAt, checkOutAt, cancelledAt, shift } = entry;
  const { timeZone } = shift.site;
  const state = getAttendanceState(entry, nowMs);
  const isRecordable = !checkOutAt && canRecordAttendance(entry, nowMs);

  function getDetailText(): string {
    if (cancelledAt) return formatInstant(cancelledAt, timeZone, 'dayTime', locale);
    if (checkInAt && checkOutAt)
      return formatTimeRange({ startAt: checkInAt, endAt: checkOutAt }, timeZone, locale);
    if (checkInAt) return formatInstant(checkInAt, timeZone, 'time', locale);
    if (state === 'late' || state === 'missing') return formatDuration(minutesBetween(shift.startAt, nowMs));
    return t('opsWorkers.reliability', { reliability: entry.worker.reliability });
  }

  return (
    <View role="group" aria-label={formatUserName(entry.worker.name)}>
      <Card>
        <WorkerContactRow worker={entry.worker} />
        <Row wrap>
          <TierPill tier={entry.worker.tier} />
          <Pill label={t(`opsShifts.attendance.${state}`)} tone={TONE_BY_STATE[state]} />
          <Text variant="caption" muted>
            {getDetailText()}
          </Text>
        </Row>
        {children}
        {isRecordable && (
          <Row wrap>
            <ToolbarButton
              label={t(checkInAt ? 'opsTimesheets.record.checkOutAction' : 'opsTimesheets.record.action')}
              onPress={() => onAction({ kind: 'record', entry })}
            />
            {!checkInAt && canMarkNoShow(entry, nowMs) && (
              <ToolbarButton
                variant="redTinted"
                label={t('opsTimesheets.noShow.action')}
                onPress={() => onAction({ kind: 'no_show', entry })}
              />
            )}
          </Row>
        )}
        {(checkOutAt !== null || state === 'no_show') && (
          <ToolbarButton
            label={t('opsTimesheets.open')}
            onPress={() => navigation.navigate('OpsTimesheet', { id: entry.id })}
          />
        )}
      </Card>
    </View>
  );
}
