import {
  formatTooLargeMessage,
  formatUnreadableMessage,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_COUNT,
  TOO_MANY_DOCUMENTS_MESSAGE,
} from '@relevo/domain/documents';
import { accept, reject, type Checked } from '@relevo/domain/fields/checked';
import type { Wording } from '@relevo/domain/wording';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  pickFiles,
  requestCameraPermission,
  type DocumentSource,
  type PickedFile,
} from '@/device/document-pickers';
import { prepareDocument, type LocalDocument } from '@/device/prepare-document';
import { useText } from './useText';

interface PickResult {
  /** The previously attached documents, followed by the new ones. */
  documents: LocalDocument[];
  /** Why some of the selected files were not added. */
  errors: Wording[];
  isCameraDenied: boolean;
}

export type DocumentPicker = UseMutationResult<PickResult, Error, DocumentSource>;

async function importFile(file: PickedFile, displayName: string): Promise<Checked<LocalDocument>> {
  try {
    const document = await prepareDocument(file, displayName);
    if (document.sizeBytes > MAX_DOCUMENT_BYTES) return reject(formatTooLargeMessage(displayName));
    return accept(document);
  } catch {
    return reject(formatUnreadableMessage(displayName));
  }
}

/** Opens a picker and prepares as many files as fit beside the `attachedDocuments` already in the form. */
export function useDocumentPicker(attachedDocuments: LocalDocument[]): DocumentPicker {
  const { t } = useText();

  async function pickDocuments(source: DocumentSource): Promise<PickResult> {
    if (source === 'camera' && !(await requestCameraPermission())) {
      return { documents: attachedDocuments, errors: [], isCameraDenied: true };
    }

    const documents = [...attachedDocuments];
    const errors: Wording[] = [];
    for (const file of await pickFiles(source, MAX_DOCUMENT_COUNT - documents.length)) {
      if (documents.length >= MAX_DOCUMENT_COUNT) {
        errors.push(TOO_MANY_DOCUMENTS_MESSAGE);
        break;
      }
      const photoNumber = documents.filter(({ contentType }) => contentType === 'image/jpeg').length + 1;
      const result = await importFile(file, file.name ?? t('roles.documents.photoName', { photoNumber }));
      if (result.ok) documents.push(result.value);
      else errors.push(result.problem);
    }
    return { documents, errors, isCameraDenied: false };
  }

  return useMutation({ mutationFn: pickDocuments });
}
