import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Row } from '../layout/Row';
import { Text } from '../Text';

interface Props {
  label: string;
  /** At the end of the label's line. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its error in words below. */
export function Field({ label, aside, hint, error, children }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Row spread>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {aside}
      </Row>
      {children}
      {error ? (
        <Text variant="captionStrong" role="alert" aria-live="polite" color={tones.bad.ink}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: space.xs },
  label: { flexShrink: 1 },
});
