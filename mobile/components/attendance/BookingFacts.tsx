import type { Shift } from '@relevo/domain/api/shift';
import type { ReactNode } from 'react';
import { useDistanceFromHome } from '@/hooks/useDistanceFromHome';
import { ShiftFacts, type ShiftPhase } from '../shift/ShiftFacts';

export function BookingFacts({ shift, phase }: { shift: Shift; phase: ShiftPhase }): ReactNode {
  const distanceKm = useDistanceFromHome(shift.site);
  return <ShiftFacts shift={{ ...shift, distanceKm }} phase={phase} />;
}
