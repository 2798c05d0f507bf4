import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function OpsPayoutsScreen(_props: StaticScreenProps<{ status?: 'failed' } | undefined>): ReactNode {
  return <Screen header={<TabHeader title="OpsPayouts" />}>{null}</Screen>;
}
