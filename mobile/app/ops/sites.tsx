import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';

export function OpsSitesScreen(): ReactNode {
  return <Screen header={<TabHeader title="OpsSites" />}>{null}</Screen>;
}
