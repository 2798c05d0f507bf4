import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function OpsTodayScreen(): ReactNode {
  return <Screen header={<TabHeader title="OpsToday" />}>{null}</Screen>;
}
