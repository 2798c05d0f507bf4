import type { VerificationDocument } from '@relevo/domain/api/verification';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import { useDocumentUri } from '@/hooks/useDocumentUri';
import { useText } from '@/hooks/useText';
import { ErrorState } from '../states/ErrorState';
import { DocumentCard } from './DocumentCard';
import { DocumentViewer } from './DocumentViewer';

/** A document on the server. A photo downloads for its preview; a PDF downloads only when opened. */
export function StoredDocumentCard({ document }: { document: VerificationDocument }): ReactNode {
  const { t } = useText();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const download = useDocumentUri(document, isViewerOpen || document.contentType === 'image/jpeg');
  const placeholder = download.isError ? (
    <ErrorState error={download.error} onRetry={download.refetch} />
  ) : (
    <ActivityIndicator size="large" color={colors.navy} aria-label={t('common.loading')} />
  );

  return (
    <>
      <DocumentCard document={document} uri={download.data} onOpen={() => setIsViewerOpen(true)} />
      {isViewerOpen && (
        <DocumentViewer
          document={document}
          uri={download.data}
          placeholder={placeholder}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
