import type { Shift } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { useDistanceFromHome } from '@/hooks/useDistanceFromHome';
import { ShiftFacts } from '../shift/ShiftFacts';

export function BookingFacts({ shift }: { shift: Shift }): ReactNode {
  const distanceKm = useDistanceFromHome(shift.site);
  return <ShiftFacts shift={{ ...shift, distanceKm }} />;
}
