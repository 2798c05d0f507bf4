import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';

const ZOOM_FACTOR = 2.5;

export function PhotoView({ uri, fileName }: { uri: string; fileName: string }): ReactNode {
  const { t } = useText();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  function centerImage(width: number, height: number): void {
    horizontalScrollRef.current?.scrollTo({ x: Math.max(0, width - viewport.width) / 2, animated: false });
    verticalScrollRef.current?.scrollTo({ y: Math.max(0, height - viewport.height) / 2, animated: false });
  }

  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const imageWidth = isZoomed ? fittedWidth * ZOOM_FACTOR : fittedWidth;
  return (
    <>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <ScrollView ref={verticalScrollRef} tabIndex={0} contentContainerStyle={styles.verticalContent}>
          <ScrollView
            ref={horizontalScrollRef}
            horizontal
            tabIndex={0}
            contentContainerStyle={styles.horizontalContent}
          >
            <Image
              aria-label={fileName}
              onLayout={({ nativeEvent: { layout } }) => centerImage(layout.width, layout.height)}
              source={{ uri }}
              style={{ width: imageWidth, height: imageWidth / aspectRatio }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <Button
        compact
        variant="tinted"
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'roles.documents.zoomOut' : 'roles.documents.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.headerBand },
  verticalContent: { flexGrow: 1 },
  horizontalContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
