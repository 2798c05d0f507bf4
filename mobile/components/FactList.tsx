import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Card } from './Card';
import { Text } from './Text';
import { TextPair } from './TextPair';

export interface Fact {
  icon: LucideIcon;
  title: string;
  /** Follows `title` on its line, or starts a new line when both do not fit. */
  titleSuffix?: string;
  detail?: string;
}

/** A card of facts with lines between them. Entries that are `false` are left out. */
export function FactList({ facts }: { facts: (Fact | false)[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {facts
        .filter((fact) => fact !== false)
        .map(({ icon: Icon, title, titleSuffix, detail }, index) => (
          <View key={index} style={[styles.fact, index > 0 && styles.divided]}>
            <Icon size={20} color={colors.navy} />
            <View style={styles.words}>
              <TextPair variant="label" first={title} second={titleSuffix} />
              {detail ? (
                <Text variant="caption" muted>
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  fact: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  words: { flex: 1 },
});
