import { MAX_DOCUMENT_COUNT } from '@relevo/domain/documents';
import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import type { DocumentSource } from '@/device/document-pickers';
import type { LocalDocument } from '@/device/prepare-document';
import type { DocumentPicker } from '@/hooks/useDocumentPicker';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import type { FieldBinding } from '../form/field-binding';
import { FormError } from '../form/FormError';
import { DocumentCard } from './DocumentCard';
import { DocumentViewer } from './DocumentViewer';
import { UploadTarget } from './UploadTarget';

interface Props extends FieldBinding<LocalDocument[]> {
  picker: DocumentPicker;
}

export function DocumentsField({ picker, value: documents, onChange, error }: Props): ReactNode {
  const { t, locale } = useText();
  const [openDocument, setOpenDocument] = useState<LocalDocument>();

  function addDocuments(source: DocumentSource): void {
    picker.mutate(source, {
      onSuccess(result) {
        if (result.documents.length > documents.length) onChange(result.documents);
      },
    });
  }

  function removeDocument(removed: LocalDocument): void {
    // The pick in progress appends to the list as it was, which would restore the removed document.
    if (picker.isPending) return;
    picker.reset();
    onChange(documents.filter((document) => document !== removed));
  }

  return (
    <>
      {documents.map((document) => (
        <DocumentCard
          key={document.uri}
          document={document}
          uri={document.uri}
          onOpen={() => setOpenDocument(document)}
          onRemove={() => removeDocument(document)}
        />
      ))}
      <FormError error={picker.data?.errors.map((message) => message[locale]).join('\n')} />
      <FormError error={picker.isError ? t('roles.documents.pickerFailed') : undefined} />
      {picker.data?.isCameraDenied && (
        <Callout
          tone="warning"
          icon={CameraOff}
          action={{ label: t('roles.documents.openSettings'), onPress: () => void openSettings() }}
        >
          {t('roles.documents.cameraDenied')}
        </Callout>
      )}
      {documents.length < MAX_DOCUMENT_COUNT && (
        <UploadTarget isBusy={picker.isPending} hasError={Boolean(error)} onSelectSource={addDocuments} />
      )}
      {openDocument && (
        <DocumentViewer
          document={openDocument}
          uri={openDocument.uri}
          onClose={() => setOpenDocument(undefined)}
        />
      )}
    </>
  );
}
