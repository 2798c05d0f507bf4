import type { VerificationDocument } from '@relevo/domain/api/verification';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Overlay } from '../overlay/Overlay';
import { Text } from '../Text';
import { PdfView } from './PdfView';
import { PhotoView } from './PhotoView';

interface Props {
  document: Pick<VerificationDocument, 'fileName' | 'contentType'>;
  uri: string | undefined;
  /** Rendered while `uri` is undefined. */
  placeholder?: ReactNode;
  onClose: () => void;
}

export function DocumentViewer({ document, uri, placeholder, onClose }: Props): ReactNode {
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  const ContentView = document.contentType === 'application/pdf' ? PdfView : PhotoView;
  return (
    <Overlay
      atBottom
      label={document.fileName}
      onClose={onClose}
      style={[styles.panel, { paddingBottom: Math.max(bottom, space.lg) }]}
    >
      <Row>
        <Text variant="rowTitle" role="heading" numberOfLines={1} style={styles.title}>
          {document.fileName}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <View style={styles.content}>
        {uri ? <ContentView uri={uri} fileName={document.fileName} /> : placeholder}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: 960,
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  title: { flex: 1, paddingLeft: space.xs },
  content: { flex: 1, justifyContent: 'center', gap: space.md },
});
