import type { VerificationDocument } from '@relevo/domain/api/verification';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { TitleRow } from '../TitleRow';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

const FILE_TYPES = {
  'application/pdf': { label: 'PDF', icon: FileText, tone: 'navy' },
  'image/jpeg': { label: 'JPG', icon: ImageIcon, tone: 'info' },
} as const;

function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MB) return `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`;
  return `${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB`;
}

interface Props {
  document: Pick<VerificationDocument, 'fileName' | 'contentType' | 'sizeBytes'>;
  /** Undefined until the file is on the device. */
  uri: string | undefined;
  onOpen: () => void;
  onRemove?: () => void;
}

export function DocumentCard({ document, uri, onOpen, onRemove }: Props): ReactNode {
  const { t } = useText();
  const { fileName, contentType, sizeBytes } = document;
  const { label, icon, tone } = FILE_TYPES[contentType];
  return (
    <View>
      <Card onPress={onOpen} style={styles.card}>
        <TitleRow
          lead={<IconTile icon={icon} tone={tone} size={sizes.target} />}
          title={fileName}
          subtitle={`${label} · ${formatFileSize(sizeBytes)}`}
          trailing={
            <View style={styles.trailing}>
              {!onRemove && <Maximize2 size={20} color={colors.textSecondary} />}
            </View>
          }
        />
        {contentType === 'image/jpeg' && (
          <View aria-hidden style={styles.preview}>
            {uri && <Image source={{ uri }} resizeMode="contain" style={styles.image} />}
          </View>
        )}
      </Card>
      {/* A sibling of the card, because a button must not contain another button. */}
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton icon={X} label={t('roles.documents.remove', { fileName })} onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  trailing: { width: space.xxxl, alignItems: 'center' },
  preview: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.headerBand,
  },
  image: { flex: 1 },
  removeButton: { position: 'absolute', top: space.md, right: space.sm },
});
