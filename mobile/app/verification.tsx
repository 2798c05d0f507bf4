import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function VerificationScreen(_props: StaticScreenProps<{ roleId: string }>): ReactNode {
  return <Screen header={<StackHeader title="Verification" />}>{null}</Screen>;
}
