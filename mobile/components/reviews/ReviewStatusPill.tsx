import type { ReviewStatus } from '@relevo/domain/reviews/types';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Pill } from '../Pill';

const STATUS_TONES: Record<ReviewStatus, Tone> = { pending: 'warning', upheld: 'good', declined: 'muted' };

export function ReviewStatusPill({ status }: { status: ReviewStatus }): ReactNode {
  const { t } = useText();
  return <Pill label={t(`reviews.status.${status}`)} tone={STATUS_TONES[status]} />;
}
