import type { Timesheet } from '@relevo/domain/api/timesheet';
import { formatHoursInput, validateHoursInput } from '@relevo/domain/fields/timesheet';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import { getMinutesPastEnd } from '@relevo/domain/timesheet';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { useState, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Chip } from '../Chip';
import type { FieldBinding } from '../form/field-binding';
import { TextField } from '../form/TextField';
import { Text } from '../Text';

interface Props extends FieldBinding<string> {
  timesheet: Timesheet;
  /** The formatted pay for `value`, or undefined while `value` is invalid. */
  amount: string | undefined;
}

export function HoursField({ timesheet, amount, onChange, ...field }: Props): ReactNode {
  const { t, locale } = useText();
  const [textBeforeExtraTime, setTextBeforeExtraTime] = useState<string>();
  const includesExtraTime = textBeforeExtraTime !== undefined;
  const parsedMinutes = validateHoursInput(field.value);
  const extraMinutes = getMinutesPastEnd(timesheet);
  const rate = formatMoney(timesheet.shift.rateCents, locale);
  const hint = parsedMinutes.ok
    ? t('attendance.pay.formula', { duration: formatDuration(parsedMinutes.value), rate })
    : t('opsTimesheets.approval.hoursHint');

  function handleTextChange(text: string): void {
    setTextBeforeExtraTime(undefined);
    onChange(text);
  }

  function toggleExtraTime(): void {
    if (includesExtraTime) {
      handleTextChange(textBeforeExtraTime);
      return;
    }
    const minutes = parsedMinutes.ok ? parsedMinutes.value : timesheet.workedMinutes;
    onChange(formatHoursInput(minutes + extraMinutes));
    setTextBeforeExtraTime(field.value);
  }

  return (
    <>
      <TextField
        {...field}
        onChange={handleTextChange}
        icon={Clock}
        label={t('opsTimesheets.approval.hours')}
        hint={hint}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <Text variant="amount" color={colors.navy} aria-live="polite">
            {amount}
          </Text>
        }
      />
      {extraMinutes > 0 && (
        <Chip
          icon={ClockPlus}
          label={t('opsTimesheets.approval.addExtraTime', { duration: formatDuration(extraMinutes) })}
          selected={includesExtraTime}
          onPress={toggleExtraTime}
        />
      )}
    </>
  );
}
