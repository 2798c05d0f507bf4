import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function OpsWorkersScreen(): ReactNode {
  return <Screen header={<TabHeader title="OpsWorkers" />}>{null}</Screen>;
}
