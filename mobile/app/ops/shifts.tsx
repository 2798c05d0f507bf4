import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function OpsShiftsScreen(_props: StaticScreenProps<{ show?: 'unfilled' } | undefined>): ReactNode {
  return <Screen header={<TabHeader title="OpsShifts" />}>{null}</Screen>;
}
