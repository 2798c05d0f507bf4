import type { OpsReviewDetail } from '@relevo/domain/api/reviews';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { useUpholdForm } from '@/hooks/useUpholdForm';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { SwitchRow } from '../form/SwitchRow';
import { TextField } from '../form/TextField';
import { Sheet } from '../overlay/Sheet';
import { RemedyRows } from '../reviews/RemedyRows';
import { RatingField } from '../timesheets/RatingField';

export function UpholdSheet({
  review,
  onClose,
}: {
  review: OpsReviewDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const { form, payRemedyKind, remedy } = useUpholdForm(review, onClose);
  const { addsPay } = form.values;
  const isPayOptional = payRemedyKind !== null && review.subject !== 'hours';

  function formatConsequence(): string {
    if (addsPay) return t('opsReviews.uphold.withPay');
    return t(review.penalty ? 'opsReviews.uphold.penaltyOnly' : 'opsReviews.uphold.noRemedy');
  }

  const footer = (
    <>
      <FormError error={form.error} />
      <Button label={t('opsReviews.uphold.confirm')} loading={form.submitting} onPress={form.submit} />
    </>
  );

  return (
    <Sheet
      title={t('opsReviews.uphold.title')}
      subtitle={formatConsequence()}
      footer={footer}
      hasUnsavedInput={form.changed}
      onClose={onClose}
    >
      {isPayOptional && <SwitchRow title={t('opsReviews.uphold.addPay')} {...form.field('addsPay')} />}
      {addsPay && (
        <TextField
          icon={Clock}
          label={t('opsReviews.uphold.hoursLabel')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          {...form.field('minutes')}
        />
      )}
      <RemedyRows remedy={remedy} />
      {addsPay && payRemedyKind === 'approval' && (
        <RatingField label={t('reputation.rating')} {...form.field('rating')} />
      )}
      <TextField multiline label={t('opsReviews.answerLabel')} {...form.field('reason')} />
    </Sheet>
  );
}
