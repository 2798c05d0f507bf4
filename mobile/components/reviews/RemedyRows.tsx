import { formatDuration, formatMoney } from '@relevo/domain/format';
import type { ReviewRemedy } from '@relevo/domain/reviews/answer';
import type { ReactNode } from 'react';
import { tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { LabelValueRow } from '../LabelValueRow';

export function RemedyRows({ remedy }: { remedy: ReviewRemedy }): ReactNode {
  const { t, locale } = useText();
  const { restoredReliability, addedMinutes, addedCents } = remedy;
  return (
    <>
      {restoredReliability > 0 && (
        <LabelValueRow
          label={t('reviews.remedy.reliability')}
          value={`+${restoredReliability}`}
          valueColor={tones.good.ink}
        />
      )}
      {addedMinutes > 0 && (
        <LabelValueRow
          label={t('reviews.remedy.pay', { duration: formatDuration(addedMinutes) })}
          value={`+${formatMoney(addedCents, locale)}`}
          valueColor={tones.good.ink}
        />
      )}
    </>
  );
}
