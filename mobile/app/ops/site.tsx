import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function OpsSiteScreen(_props: StaticScreenProps<{ id?: string } | undefined>): ReactNode {
  return <Screen header={<StackHeader title="OpsSite" />}>{null}</Screen>;
}
