import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';

interface Props {
  children: ReactNode;
  /** Follows the fields on a phone, and stays visible beside them on a wide screen. */
  preview: ReactNode;
  footer: ReactNode;
}

export function FormWithPreview({ children, preview, footer }: Props): ReactNode {
  const { wide } = useLayout();
  return (
    <View style={styles.container}>
      <View style={styles.formPane}>
        <Body>
          {children}
          {!wide && preview}
        </Body>
        <Footer>{footer}</Footer>
      </View>
      {wide && (
        <View style={styles.previewPane}>
          <Body>{preview}</Body>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  formPane: { flex: 3 },
  previewPane: { flex: 2, borderLeftWidth: 1, borderLeftColor: colors.line, backgroundColor: colors.page },
});
