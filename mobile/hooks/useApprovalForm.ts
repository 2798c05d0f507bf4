import type { Timesheet } from '@relevo/domain/api/timesheet';
import type { Checked } from '@relevo/domain/fields/checked';
import { checkOptionalReason } from '@relevo/domain/fields/text';
import {
  formatHoursInput,
  NO_RATING,
  validateHoursInput,
  validateRating,
} from '@relevo/domain/fields/timesheet';
import { formatDuration } from '@relevo/domain/format';
import { validateApprovalReason } from '@relevo/domain/timesheet';
import { showToast } from '@/state/toast';
import { useRuledForm, type RuledForm } from './useRuledForm';
import { useText } from './useText';
import { useApproveTimesheet } from './useTimesheets';

interface ApprovalValues {
  hours: string;
  reason: string;
  rating: number;
}

export function useApprovalForm(timesheet: Timesheet, onApproved: () => void): RuledForm<ApprovalValues> {
  const { t, formatUserName } = useText();
  const { mutateAsync } = useApproveTimesheet(timesheet.id);
  const defaults: ApprovalValues = {
    hours: formatHoursInput(timesheet.workedMinutes),
    reason: '',
    rating: NO_RATING,
  };

  function validateReason(reason: string, values: ApprovalValues): Checked<string> {
    const minutes = validateHoursInput(values.hours);
    return minutes.ok
      ? validateApprovalReason(timesheet, minutes.value, reason)
      : checkOptionalReason(reason);
  }

  return useRuledForm({
    defaults,
    rules: { hours: validateHoursInput, reason: validateReason, rating: validateRating },
    async onSubmit({ hours: minutes, reason, rating }) {
      await mutateAsync({ minutes, rating, reason });
      const name = formatUserName(timesheet.worker.name);
      showToast(t('opsTimesheets.approval.success', { name, duration: formatDuration(minutes) }));
      onApproved();
    },
  });
}
