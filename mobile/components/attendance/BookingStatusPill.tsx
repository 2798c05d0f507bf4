import type { BookingDisplayStatus } from '@relevo/domain/booking-pay';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Pill } from '../Pill';

const STATUS_TONES: Record<BookingDisplayStatus, Tone> = {
  booked: 'good',
  missed: 'warning',
  cancelled: 'muted',
  checked_in: 'good',
  submitted: 'warning',
  approved: 'info',
  paid: 'good',
  payout_failed: 'bad',
  no_show: 'bad',
};

export function BookingStatusPill({ status }: { status: BookingDisplayStatus }): ReactNode {
  const { t } = useText();
  return <Pill label={t(`attendance.status.${status}`)} tone={STATUS_TONES[status]} />;
}
