import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function OpsPostShiftScreen(
  _props: StaticScreenProps<{ editId?: string; copyId?: string } | undefined>,
): ReactNode {
  return <Screen header={<StackHeader title="OpsPostShift" />}>{null}</Screen>;
}
