import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import type { DocumentSource } from '@/device/document-pickers';
import { useText } from '@/hooks/useText';
import { IconTile } from '../IconTile';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const SOURCE_OPTIONS = [
  { source: 'camera', icon: Camera },
  { source: 'photoLibrary', icon: Images },
  { source: 'files', icon: FileUp },
] as const;

interface Props {
  isBusy: boolean;
  hasError: boolean;
  onSelectSource: (source: DocumentSource) => void;
}

export function UploadTarget({ isBusy, hasError, onSelectSource }: Props): ReactNode {
  const { t } = useText();
  return (
    <View style={[styles.target, hasError && styles.invalid]}>
      <View style={styles.options}>
        {SOURCE_OPTIONS.map(({ source, icon }) => (
          <Tappable
            key={source}
            disabled={isBusy}
            onPress={() => onSelectSource(source)}
            style={styles.option}
          >
            <IconTile icon={icon} tone={isBusy ? 'muted' : 'navy'} />
            <Text variant="captionStrong" centered color={colors.navy}>
              {t(`roles.documents.source.${source}`)}
            </Text>
          </Tappable>
        ))}
      </View>
      <Row style={styles.status}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.navy} />}
        <Text variant="caption" muted centered aria-live="polite" style={styles.statusText}>
          {t(isBusy ? 'roles.documents.preparing' : 'roles.documents.limits')}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radii.row,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onNavyMuted,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  options: { flexDirection: 'row', gap: space.xs },
  option: { flex: 1, alignItems: 'center', gap: space.sm },
  status: { justifyContent: 'center' },
  statusText: { flexShrink: 1 },
});
