import ExternalLink from 'lucide-react-native/icons/external-link';
import type { CSSProperties, ReactNode } from 'react';
import { colors, radii } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';

const FRAME_STYLE: CSSProperties = {
  flex: 1,
  border: 0,
  borderRadius: radii.field,
  background: colors.headerBand,
};

/** Embeds the browser's PDF viewer. Mobile browsers have none, so the button opens the file itself. */
export function PdfView({ uri, fileName }: { uri: string; fileName: string }): ReactNode {
  const { t } = useText();
  return (
    <>
      <iframe title={fileName} src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
      <Button
        compact
        variant="tinted"
        icon={ExternalLink}
        label={t('roles.documents.openPdf')}
        onPress={() => window.open(uri)}
      />
    </>
  );
}
