import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Text } from '../Text';

/** The empty state of one section of a screen. */
export function EmptySection({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Text muted centered>
        {text}
      </Text>
    </Card>
  );
}
