import type { PayoutStatus } from '@relevo/domain/statuses';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Pill } from '../Pill';

export const PAYOUT_STATUS_TONES: Record<PayoutStatus, Tone> = {
  queued: 'warning',
  sent: 'info',
  paid: 'good',
  failed: 'bad',
};

export function PayoutStatusPill({ status }: { status: PayoutStatus }): ReactNode {
  const { t } = useText();
  return <Pill label={t(`earnings.status.${status}`)} tone={PAYOUT_STATUS_TONES[status]} />;
}
