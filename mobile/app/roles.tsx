import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function RolesScreen(_props: StaticScreenProps<{ setup?: 'yes' } | undefined>): ReactNode {
  return <Screen header={<StackHeader title="Roles" />}>{null}</Screen>;
}
