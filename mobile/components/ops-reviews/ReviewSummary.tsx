import { useNavigation } from '@react-navigation/native';
import type { OpsReviewDetail } from '@relevo/domain/api/reviews';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { ClockedHoursCard } from '../attendance/ClockedHoursCard';
import { Card } from '../Card';
import { LabelValueRow } from '../LabelValueRow';
import { MenuRow } from '../MenuRow';
import { formatReliabilityChange } from '../reputation/format-change';
import { ReviewCard } from '../reviews/ReviewCard';
import { TierPill } from '../TierPill';
import { WorkerTitleRow } from '../workers/WorkerTitleRow';

export function ReviewSummary({ review }: { review: OpsReviewDetail }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const { worker, booking, penalty } = review;
  return (
    <>
      <Card onPress={() => navigation.navigate('OpsWorker', { id: worker.id })}>
        <WorkerTitleRow
          worker={worker}
          subtitle={t('opsWorkers.reliability', { reliability: worker.reliability })}
          trailing={<TierPill tier={worker.tier} />}
        />
      </Card>
      <ReviewCard review={review} />
      <ClockedHoursCard booking={booking}>
        <LabelValueRow
          label={t('opsReviews.bookingStatus')}
          value={t(`attendance.status.${booking.status}`)}
        />
        {penalty && (
          <LabelValueRow
            label={t('opsReviews.penalty')}
            value={formatReliabilityChange(-penalty.points)}
            valueColor={tones.bad.ink}
          />
        )}
        {booking.status === 'approved' && (
          <LabelValueRow
            label={t('opsReviews.credited')}
            value={`${formatDuration(review.creditedMinutes)} · ${formatMoney(review.creditedCents, locale)}`}
          />
        )}
      </ClockedHoursCard>
      {booking.status !== 'cancelled' && (
        <MenuRow
          icon={ClipboardCheck}
          title={t('opsTimesheets.open')}
          status={ROLES[booking.shift.roleId].name[locale]}
          onPress={() => navigation.navigate('OpsTimesheet', { id: booking.id })}
        />
      )}
    </>
  );
}
