import { useNavigation } from '@react-navigation/native';
import type { Timesheet } from '@relevo/domain/api/timesheet';
import { formatMetres } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { ClockedHoursCard } from '../attendance/ClockedHoursCard';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { LabelValueRow } from '../LabelValueRow';
import { TierPill } from '../TierPill';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';
import { TimesheetPills } from './TimesheetPills';

export function TimesheetFacts({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const { worker, shift, checkInDistanceM, checkInAccuracyM, attendanceReason } = timesheet;
  const accuracySuffix = checkInAccuracyM === null ? '' : ` (±${formatMetres(checkInAccuracyM, locale)})`;

  return (
    <>
      <Card onPress={() => navigation.navigate('OpsWorker', { id: worker.id })}>
        <WorkerTitleRow
          worker={worker}
          subtitle={ROLES[shift.roleId].name[locale]}
          trailing={<TierPill tier={worker.tier} />}
        />
        <TimesheetPills timesheet={timesheet} />
      </Card>
      <ClockedHoursCard booking={timesheet}>
        {checkInDistanceM !== null && (
          <LabelValueRow
            label={t('opsTimesheets.distance')}
            value={formatMetres(checkInDistanceM, locale) + accuracySuffix}
          />
        )}
        {attendanceReason ? (
          <Callout icon={ClipboardPen} title={t('opsTimesheets.recordedByOps')}>
            {attendanceReason}
          </Callout>
        ) : null}
      </ClockedHoursCard>
    </>
  );
}
