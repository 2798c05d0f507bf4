import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function OpsPayoutScreen(_props: StaticScreenProps<{ id: string }>): ReactNode {
  return <Screen header={<StackHeader title="OpsPayout" />}>{null}</Screen>;
}
