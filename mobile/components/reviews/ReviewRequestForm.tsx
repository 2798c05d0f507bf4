import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import type { ReviewOption } from '@relevo/domain/api/reviews';
import { validateReviewMessage } from '@relevo/domain/fields/review';
import type { ReviewSubject } from '@relevo/domain/reviews/types';
import type { ReactNode } from 'react';
import { useRequestReview } from '@/hooks/useBookingReviews';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { DiscardGuard } from '../overlay/DiscardGuard';
import { ShiftCard } from '../shift/ShiftCard';
import { SubjectField } from './SubjectField';

interface Props {
  booking: Booking;
  options: ReviewOption[];
  defaultSubject: ReviewSubject;
}

export function ReviewRequestForm({ booking, options, defaultSubject }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const requestMutation = useRequestReview(booking.id);
  const form = useRuledForm({
    defaults: { subject: defaultSubject, message: '' },
    rules: { message: validateReviewMessage },
    async onSubmit(request) {
      await requestMutation.mutateAsync(request);
      showToast(t('reviews.request.sent'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <>
      <Body>
        <ShiftCard shift={booking.shift} cents={booking.payCents} />
        <SubjectField options={options} timeZone={booking.shift.site.timeZone} {...form.field('subject')} />
        <TextField
          multiline
          label={t('reviews.request.messageLabel')}
          hint={t(`reviews.subject.${form.values.subject}.hint`)}
          {...form.field('message')}
        />
      </Body>
      <Footer>
        <FormError error={form.error} />
        <Button
          label={t('reviews.request.submit')}
          loading={form.submitting}
          disabled={isOffline}
          note={isOffline ? t('common.needsConnection') : t('reviews.request.note')}
          onPress={form.submit}
        />
      </Footer>
      <DiscardGuard unsaved={form.values.message !== '' && !form.submitting} />
    </>
  );
}
