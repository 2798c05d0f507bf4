import type { BulkApprovalResult, Timesheet } from '@relevo/domain/api/timesheet';
import { NO_RATING, validateRating } from '@relevo/domain/fields/timesheet';
import { formatInstant } from '@relevo/domain/format';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { useApproveTimesheets } from '@/hooks/useTimesheets';
import type { Translate } from '@/locales';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { Sheet } from '../overlay/Sheet';
import { Tappable } from '../Tappable';
import { TitleRow } from '../TitleRow';
import { RatingField } from './RatingField';
import { TimesheetPay } from './TimesheetPay';

interface OptionProps {
  timesheet: Timesheet;
  isChecked: boolean;
  onToggle: () => void;
}

function TimesheetOption({ timesheet, isChecked, onToggle }: OptionProps): ReactNode {
  const { locale, formatUserName } = useText();
  const { site, startAt } = timesheet.shift;
  const CheckboxIcon = isChecked ? SquareCheck : Square;
  return (
    <Tappable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <TitleRow
        lead={<CheckboxIcon size={26} color={isChecked ? colors.navy : colors.fieldBorder} />}
        title={formatUserName(timesheet.worker.name)}
        subtitle={`${site.name} · ${formatInstant(startAt, site.timeZone, 'monthDay', locale)}`}
        trailing={<TimesheetPay timesheet={timesheet} />}
      />
    </Tappable>
  );
}

function showResultToast({ approvedIds, skipped }: BulkApprovalResult, t: Translate): void {
  const approvedMessage = t('opsTimesheets.bulk.success', { count: approvedIds.length });
  if (skipped.length === 0) {
    showToast(approvedMessage);
    return;
  }
  const causes = [...new Set(skipped.map((item) => item.message))].join(' ');
  showToast(
    `${approvedMessage} ${t('opsTimesheets.bulk.skipped', { count: skipped.length, causes })}`,
    'info',
  );
}

export function BulkApprovalSheet({
  timesheets,
  onClose,
}: {
  timesheets: Timesheet[];
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const { mutateAsync } = useApproveTimesheets();
  const [bookingIds, setBookingIds] = useState(() => timesheets.map((timesheet) => timesheet.id));
  const form = useRuledForm({
    defaults: { rating: NO_RATING },
    rules: { rating: validateRating },
    async onSubmit({ rating }) {
      showResultToast(await mutateAsync({ bookingIds, rating }), t);
      onClose();
    },
  });

  function toggleBooking(bookingId: string): void {
    setBookingIds(
      bookingIds.includes(bookingId)
        ? bookingIds.filter((id) => id !== bookingId)
        : [...bookingIds, bookingId],
    );
  }

  const footer = (
    <>
      <RatingField label={t('opsTimesheets.bulk.rating')} {...form.field('rating')} />
      <FormError error={form.error} />
      <Button
        label={t('opsTimesheets.bulk.confirm', { count: bookingIds.length })}
        loading={form.submitting}
        disabled={bookingIds.length === 0}
        note={bookingIds.length === 0 ? t('opsTimesheets.bulk.emptySelection') : undefined}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Sheet
      title={t('opsTimesheets.bulk.title')}
      subtitle={t('opsTimesheets.bulk.subtitle')}
      footer={footer}
      hasUnsavedInput={bookingIds.length < timesheets.length}
      onClose={onClose}
    >
      {timesheets.map((timesheet) => (
        <TimesheetOption
          key={timesheet.id}
          timesheet={timesheet}
          isChecked={bookingIds.includes(timesheet.id)}
          onToggle={() => toggleBooking(timesheet.id)}
        />
      ))}
    </Sheet>
  );
}
