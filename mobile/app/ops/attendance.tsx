import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function OpsAttendanceScreen(
  _props: StaticScreenProps<{ state: 'in' | 'late' | 'missing' }>,
): ReactNode {
  return <Screen header={<StackHeader title="OpsAttendance" />}>{null}</Screen>;
}
