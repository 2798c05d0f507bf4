import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

const SEPARATOR_WIDTH = 11;

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'muted'> {
  first: string;
  second?: string;
}

/** Renders "first · second" on one line, or on two lines without the separator when they do not fit. */
export function TextPair({ first, second, ...textProps }: Props): ReactNode {
  const separatorWidth = SEPARATOR_WIDTH * useWindowDimensions().fontScale;
  if (second === undefined) return <Text {...textProps}>{first}</Text>;
  return (
    <View style={[styles.container, { columnGap: separatorWidth }]}>
      <Text {...textProps} style={styles.part}>
        {first}
      </Text>
      <View style={styles.part}>
        {/* Positioned in the column gap, so the container clips it when `second` starts a line. */}
        <View aria-hidden style={[styles.separator, { left: -separatorWidth, width: separatorWidth }]}>
          <Text {...textProps} centered style={styles.separatorText}>
            {'\u00a0·\u00a0'}
          </Text>
        </View>
        <Text {...textProps}>{second}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  part: { maxWidth: '100%' },
  separator: { position: 'absolute' },
  // Wider than the gap, so that the spaces around the dot never wrap.
  separatorText: { marginHorizontal: -SEPARATOR_WIDTH },
});
