import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';

export function MyWeekScreen(): ReactNode {
  return <Screen header={<StackHeader title="MyWeek" />}>{null}</Screen>;
}
