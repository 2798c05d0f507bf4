import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { DocumentsField } from '@/components/documents/DocumentsField';
import type { LocalDocument } from '@/device/prepare-document';
import { useDocumentPicker } from '@/hooks/useDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));

function StatefulDocumentsField() {
  const [documents, setDocuments] = useState<LocalDocument[]>([]);
  const picker = useDocumentPicker(documents);
  return <DocumentsField value={documents} onChange={setDocuments} picker={picker} />;
}

function renderDocumentsField() {
  // An infinite gcTime starts no timer that would keep Jest running.
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={queryClient}>
      <StatefulDocumentsField />
    </QueryClientProvider>,
  );
}

test('a denied camera permission offers the system settings', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  renderDocumentsField();
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a picked PDF opens in the share sheet under its own name', async () => {
  const pickedFile = new File(Paths.cache, 'picker-output.pdf');
  pickedFile.write('%PDF');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickedFile.uri, name: 'resume.pdf', mimeType: 'application/pdf', lastModified: 0 }],
  });
  renderDocumentsField();
  fireEvent.press(screen.getByRole('button', { name: 'Add PDF' }));
  fireEvent.press(await screen.findByText('resume.pdf'));
  fireEvent.press(screen.getByRole('button', { name: 'Open PDF' }));
  await waitFor(() => {
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/resume\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });
});
