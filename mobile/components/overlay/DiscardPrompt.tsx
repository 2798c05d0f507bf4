import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { ToolbarButton } from '../ToolbarButton';

/** The inline form of `DiscardDialog`, for an open overlay: iOS presents one modal at a time. */
export function DiscardPrompt({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  useAnnouncement(t('common.discard.title'));
  return (
    <View style={styles.prompt}>
      <View role="alert">
        <Text variant="rowTitle">{t('common.discard.title')}</Text>
        <Text muted>{t('common.discard.body')}</Text>
      </View>
      <Row wrap>
        <ToolbarButton variant="navy" label={t('common.discard.stay')} onPress={onClose} />
        <ToolbarButton variant="redTinted" label={t('common.discard.confirm')} onPress={onDiscard} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.md, padding: space.lg, borderTopWidth: 1, borderTopColor: colors.line },
});
