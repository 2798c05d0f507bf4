import { useMutation } from '@tanstack/react-query';
import { shareAsync } from 'expo-sharing';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { EmptyState } from '../states/EmptyState';

/** React Native has no PDF renderer, so the file opens through the system share sheet. */
export function PdfView({ uri, fileName }: { uri: string; fileName: string }): ReactNode {
  const { t, explain } = useText();
  const share = useMutation({
    mutationFn: () =>
      shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName }),
  });
  return (
    <EmptyState icon={FileText} title={fileName} body={t('roles.documents.openPdfHint')}>
      <FormError error={share.error ? explain(share.error) : undefined} />
      <Button icon={ExternalLink} label={t('roles.documents.openPdf')} onPress={share.mutate} />
    </EmptyState>
  );
}
