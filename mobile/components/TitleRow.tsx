import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Row } from './layout/Row';
import { Text } from './Text';

interface Props {
  /** A tile or an avatar. */
  lead?: ReactNode;
  title: string;
  subtitle?: string;
  /** Truncates `subtitle`, for an e-mail address that would otherwise wrap mid-word. */
  subtitleLineCount?: number;
  trailing?: ReactNode;
}

/** The top of most cards: a picture, a title over one line, and something at the end. */
export function TitleRow({ lead, title, subtitle, subtitleLineCount, trailing }: Props): ReactNode {
  return (
    <Row gap={space.md}>
      {lead}
      <View style={styles.words}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="caption" muted numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
