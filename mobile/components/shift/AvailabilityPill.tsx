import type { Shift } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Pill } from '../Pill';

interface Props {
  shift: Pick<Shift, 'status' | 'headcount' | 'bookedCount'>;
  isHeld: boolean;
}

export function AvailabilityPill({ shift, isHeld }: Props): ReactNode {
  const { t } = useText();
  if (shift.status === 'completed') return null;
  if (shift.status === 'cancelled') return <Pill tone="bad" label={t('shift.availability.cancelled')} />;
  if (isHeld) return <Pill tone="good" label={t('shift.availability.booked')} />;
  if (shift.status === 'full') return <Pill tone="muted" label={t('shift.availability.full')} />;
  const count = shift.headcount - shift.bookedCount;
  return <Pill tone={count === 1 ? 'warning' : 'navy'} label={t('shift.availability.spots', { count })} />;
}
