import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  const { t } = useText();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index * 0.18 }}>
          <Row gap={space.md}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '60%' }]} />
              <View style={[styles.line, { width: '85%' }]} />
            </View>
            <View style={[styles.line, { width: 56, height: 20 }]} />
          </Row>
          <View style={[styles.line, { width: '55%' }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  tile: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colors.headerBand },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.headerBand },
});
