import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function ProfileSetupScreen(): ReactNode {
  return <Screen header={<StackHeader title="ProfileSetup" />}>{null}</Screen>;
}
