import type { Timesheet } from '@relevo/domain/api/timesheet';
import { capitalised, formatMetres, formatInstant, formatTimeRange } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { LabelValueRow } from '../LabelValueRow';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';
import { TimesheetPay } from './TimesheetPay';
import { TimesheetPills } from './TimesheetPills';

interface Props {
  timesheet: Timesheet;
  isSelected: boolean;
  onPress: () => void;
}

export function TimesheetCard({ timesheet, isSelected, onPress }: Props): ReactNode {
  const { t, locale } = useText();
  const { worker, shift, checkInAt, checkOutAt, checkInDistanceM } = timesheet;
  const { timeZone } = shift.site;
  const day = capitalised(formatInstant(shift.startAt, timeZone, 'day', locale));

  return (
    <Card selected={isSelected} onPress={onPress}>
      <WorkerTitleRow
        worker={worker}
        subtitle={`${shift.site.name}\n${day}`}
        trailing={<TimesheetPay timesheet={timesheet} />}
      />
      <View style={styles.times}>
        <LabelValueRow
          label={t('attendance.hours.scheduled')}
          value={formatTimeRange(shift, timeZone, locale)}
        />
        {checkInAt !== null && checkOutAt !== null && (
          <LabelValueRow
            label={t('attendance.hours.clocked')}
            value={formatTimeRange({ startAt: checkInAt, endAt: checkOutAt }, timeZone, locale)}
          />
        )}
        {checkInAt !== null && (
          <LabelValueRow
            label={t('opsTimesheets.distance')}
            value={
              checkInDistanceM === null
                ? t('opsTimesheets.recordedByOps')
                : formatMetres(checkInDistanceM, locale)
            }
          />
        )}
      </View>
      <TimesheetPills timesheet={timesheet} />
    </Card>
  );
}

const styles = StyleSheet.create({ times: { gap: space.xs } });
