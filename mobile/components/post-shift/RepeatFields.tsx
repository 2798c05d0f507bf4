import { addDays, isCalendarDate, isoWeekday, mondayOf } from '@relevo/domain/calendar-date';
import { capitalised, formatDate } from '@relevo/domain/format';
import { MAX_REPEAT_DAYS } from '@relevo/domain/shift-schedule';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import type { RuledForm } from '@/hooks/useRuledForm';
import type { ShiftFormValues } from '@/hooks/useShiftForm';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Field } from '../form/Field';
import { PickerField } from '../form/PickerField';
import { SwitchRow } from '../form/SwitchRow';
import { IconTile } from '../IconTile';
import { Row } from '../layout/Row';

export function RepeatFields({
  form,
  today,
}: {
  form: RuledForm<ShiftFormValues>;
  today: string;
}): ReactNode {
  const { t, locale } = useText();
  const { value: weekdays, onChange: setWeekdays, error: weekdaysError } = form.field('repeatWeekdays');
  const firstDate = isCalendarDate(form.values.date) ? form.values.date : today;
  const weekDates = Array.from({ length: 7 }, (_, index) => addDays(mondayOf(today), index));

  function toggleWeekday(weekday: number): void {
    if (weekdays.includes(weekday)) setWeekdays(weekdays.filter((other) => other !== weekday));
    else setWeekdays([...weekdays, weekday]);
  }

  return (
    <Card>
      <SwitchRow
        lead={<IconTile icon={Repeat} size={40} />}
        title={t('opsShifts.form.repeat')}
        subtitle={t('opsShifts.form.repeatHint')}
        {...form.field('isRepeating')}
      />
      {form.values.isRepeating && (
        <>
          <Field label={t('opsShifts.form.repeatWeekdays')} error={weekdaysError}>
            <Row wrap>
              {weekDates.map((date) => (
                <Chip
                  key={date}
                  label={capitalised(formatDate(date, 'shortWeekday', locale))}
                  selected={weekdays.includes(isoWeekday(date))}
                  onPress={() => toggleWeekday(isoWeekday(date))}
                />
              ))}
            </Row>
          </Field>
          <PickerField
            mode="date"
            icon={Calendar}
            label={t('opsShifts.form.repeatUntil')}
            min={firstDate}
            max={addDays(firstDate, MAX_REPEAT_DAYS)}
            {...form.field('repeatUntil')}
          />
        </>
      )}
    </Card>
  );
}
