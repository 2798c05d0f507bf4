import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Row } from '../layout/Row';
import { Text } from '../Text';

export function OfflineBanner({ showsSaved }: { showsSaved?: boolean }): ReactNode {
  const { t } = useText();
  if (!useOffline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={tones.warning.ink} />
      <Text variant="captionStrong" color={tones.warning.ink} style={styles.words}>
        {t(showsSaved ? 'common.offlineSaved' : 'common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: tones.warning.wash },
  words: { flexShrink: 1 },
});
