import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Row } from './layout/Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: string;
}

export function LabelValueRow({ label, value, valueColor }: Props): ReactNode {
  return (
    <Row spread wrap gap={space.xs}>
      <Text muted style={styles.text}>
        {label}
      </Text>
      <Text variant="label" color={valueColor} style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });
