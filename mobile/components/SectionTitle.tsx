import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="rowTitle" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}
