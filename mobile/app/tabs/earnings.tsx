import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function EarningsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Earnings" />}>{null}</Screen>;
}
