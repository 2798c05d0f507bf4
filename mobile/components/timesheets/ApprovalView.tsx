import type { Timesheet } from '@relevo/domain/api/timesheet';
import { formatHoursInput, validateHoursInput } from '@relevo/domain/fields/timesheet';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import { payCents } from '@relevo/domain/pay';
import { getMinutesPastEnd } from '@relevo/domain/timesheet';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import type { ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useApprovalForm } from '@/hooks/useApprovalForm';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { Text } from '../Text';
import { RatingField } from './RatingField';
import { TimesheetFacts } from './TimesheetFacts';

interface Props {
  timesheet: Timesheet;
  onApproved: () => void;
  /** Rendered below the form. */
  children: ReactNode;
}

export function ApprovalView({ timesheet, onApproved, children }: Props): ReactNode {
  const { t, locale } = useText();
  const isOffline = useOffline();
  const form = useApprovalForm(timesheet, onApproved);
  const { workedMinutes, shift } = timesheet;

  const hoursField = form.field('hours');
  const parsedMinutes = validateHoursInput(hoursField.value);
  const preview = parsedMinutes.ok
    ? {
        duration: formatDuration(parsedMinutes.value),
        rate: formatMoney(shift.rateCents, locale),
        amount: formatMoney(payCents(parsedMinutes.value, shift.rateCents), locale),
      }
    : undefined;
  const extraMinutes = getMinutesPastEnd(timesheet);
  const includesExtraTime = parsedMinutes.ok && parsedMinutes.value === workedMinutes + extraMinutes;

  function toggleExtraTime(): void {
    hoursField.onChange(formatHoursInput(includesExtraTime ? workedMinutes : workedMinutes + extraMinutes));
  }

  return (
    <>
      <Body>
        <TimesheetFacts timesheet={timesheet} />
        <Card>
          <TextField
            {...hoursField}
            icon={Clock}
            label={t('opsTimesheets.approval.hours')}
            hint={preview ? t('attendance.pay.formula', preview) : t('opsTimesheets.approval.hoursHint')}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            trailing={
              <Text variant="amount" color={colors.navy} aria-live="polite">
                {preview?.amount}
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
          <TextField
            {...form.field('reason')}
            label={t('opsTimesheets.reason')}
            hint={t('opsTimesheets.approval.reasonHint')}
            enterKeyHint="done"
          />
        </Card>
        {children}
      </Body>
      <Footer>
        <RatingField label={t('opsTimesheets.approval.rating')} {...form.field('rating')} />
        <FormError error={form.error} />
        <Button
          label={
            preview
              ? t('opsTimesheets.approval.actionWithAmount', preview)
              : t('opsTimesheets.approval.action')
          }
          loading={form.submitting}
          disabled={isOffline}
          note={isOffline ? t('common.needsConnection') : undefined}
          onPress={form.submit}
        />
      </Footer>
    </>
  );
}
