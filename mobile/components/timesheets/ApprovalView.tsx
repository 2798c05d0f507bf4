import type { Timesheet } from '@relevo/domain/api/timesheet';
import { formatHoursInput, validateHoursInput } from '@relevo/domain/fields/timesheet';
import { formatMoney } from '@relevo/domain/format';
import { payCents } from '@relevo/domain/pay';
import type { ReactNode } from 'react';
import { useApprovalForm } from '@/hooks/useApprovalForm';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { DiscardGuard } from '../overlay/DiscardGuard';
import { HoursField } from './HoursField';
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
  const parsedMinutes = validateHoursInput(form.values.hours);
  const amount = parsedMinutes.ok
    ? formatMoney(payCents(parsedMinutes.value, timesheet.shift.rateCents), locale)
    : undefined;
  const hasTypedInput =
    form.values.reason !== '' || form.values.hours !== formatHoursInput(timesheet.workedMinutes);

  return (
    <>
      <Body>
        <TimesheetFacts timesheet={timesheet} />
        <Card>
          <HoursField timesheet={timesheet} amount={amount} {...form.field('hours')} />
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
            amount
              ? t('opsTimesheets.approval.actionWithAmount', { amount })
              : t('opsTimesheets.approval.action')
          }
          loading={form.submitting}
          disabled={isOffline}
          note={isOffline ? t('common.needsConnection') : undefined}
          onPress={form.submit}
        />
      </Footer>
      <DiscardGuard unsaved={hasTypedInput && !form.submitting} />
    </>
  );
}
