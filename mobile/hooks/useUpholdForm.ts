import type { OpsReviewDetail } from '@relevo/domain/api/reviews';
import { accept, type Checked } from '@relevo/domain/fields/checked';
import { checkReason } from '@relevo/domain/fields/text';
import {
  formatHoursInput,
  NO_RATING,
  validateHoursInput,
  validateRating,
} from '@relevo/domain/fields/timesheet';
import { paidMinutes } from '@relevo/domain/pay';
import {
  calculateRemedy,
  getPayRemedyKind,
  validateCorrectedMinutes,
  type PayRemedyKind,
  type ReviewRemedy,
} from '@relevo/domain/reviews/answer';
import { useNow } from './useNow';
import { useAnswerReview } from './useOpsReviews';
import { useRuledForm, type RuledForm } from './useRuledForm';

interface UpholdValues {
  addsPay: boolean;
  minutes: string;
  rating: number;
  reason: string;
}

interface UpholdForm {
  form: RuledForm<UpholdValues>;
  payRemedyKind: PayRemedyKind | null;
  /** The effect of submitting the current values. */
  remedy: ReviewRemedy;
}

export function useUpholdForm(review: OpsReviewDetail, onUpheld: () => void): UpholdForm {
  const answerMutation = useAnswerReview(review.id);
  const payRemedyKind = getPayRemedyKind(review.booking, useNow());

  function validateMinutesField(input: string, { addsPay }: UpholdValues): Checked<number | undefined> {
    if (!addsPay) return accept(undefined);
    const result = validateHoursInput(input);
    return result.ok ? validateCorrectedMinutes(result.value, review.creditedMinutes) : result;
  }

  function validateRatingField(rating: number, { addsPay }: UpholdValues): Checked<number | undefined> {
    return addsPay && payRemedyKind === 'approval' ? validateRating(rating) : accept(undefined);
  }

  const defaults: UpholdValues = {
    addsPay: review.subject === 'hours' || (review.subject === 'check_in' && payRemedyKind === 'approval'),
    minutes: formatHoursInput(Math.max(paidMinutes(review.booking.shift), review.creditedMinutes)),
    rating: NO_RATING,
    reason: '',
  };
  const form = useRuledForm({
    defaults,
    rules: { minutes: validateMinutesField, rating: validateRatingField, reason: checkReason },
    onSubmit: ({ minutes, rating, reason }) =>
      answerMutation.mutateAsync({ decision: 'upheld', minutes, rating, reason }).then(onUpheld),
  });

  const minutesResult = validateMinutesField(form.values.minutes, form.values);
  const remedy = calculateRemedy(review, minutesResult.ok ? minutesResult.value : undefined);
  return { form, payRemedyKind, remedy };
}
