import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function SettingsScreen(_props: StaticScreenProps<{ focus?: 'payoutEmail' } | undefined>): ReactNode {
  return <Screen header={<StackHeader title="Settings" />}>{null}</Screen>;
}
