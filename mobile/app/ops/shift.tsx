import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OpsShiftDetail } from '@/components/ops-shifts/OpsShiftDetail';

export function OpsShiftScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return <OpsShiftDetail shiftId={route.params.id} />;
}
