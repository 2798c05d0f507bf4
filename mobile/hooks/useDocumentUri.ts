import type { VerificationDocument } from '@relevo/domain/api/verification';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cacheDownload } from '@/device/document-cache';
import { downloadDocument } from '@/services/verification.service';

/** Downloads `document` once `enabled` is true, and returns its local URI. */
export function useDocumentUri(document: VerificationDocument, enabled: boolean): UseQueryResult<string> {
  return useQuery({
    queryKey: ['fixed', 'document', document.id],
    queryFn: async () => cacheDownload(document.fileName, await downloadDocument(document.url)),
    // Documents are immutable, and each download by operations adds a history entry.
    staleTime: 'static',
    enabled,
  });
}
