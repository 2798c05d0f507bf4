import type { Booking } from '@relevo/domain/api/booking';
import { ROLES } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { StackHeader } from '../layout/StackHeader';

export function BookingHeader({ booking }: { booking: Booking | undefined }): ReactNode {
  const { t, locale } = useText();
  if (!booking) return <StackHeader title={t('attendance.title')} />;
  return <StackHeader title={ROLES[booking.shift.roleId].name[locale]} subtitle={booking.shift.site.name} />;
}
