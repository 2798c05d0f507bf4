import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function MyShiftsScreen(_props: StaticScreenProps<{ bookedId?: string } | undefined>): ReactNode {
  return <Screen header={<TabHeader title="MyShifts" />}>{null}</Screen>;
}
