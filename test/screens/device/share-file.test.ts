import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clearDocumentCache } from '@/device/document-cache';
import { shareFile } from '@/device/share-file';

async function shareCalendarFile() {
  await shareFile('shift.ics', {
    bytes: new TextEncoder().encode('BEGIN:VCALENDAR'),
    contentType: 'text/calendar',
  });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

test('the share sheet receives the file name and content type', async () => {
  await shareCalendarFile();
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/shift\.ics$/), {
    mimeType: 'text/calendar',
  });
});

test('the shared file holds the downloaded bytes', async () => {
  const file = await shareCalendarFile();
  expect(file.textSync()).toBe('BEGIN:VCALENDAR');
});

test('cleanup deletes shared files', async () => {
  const file = await shareCalendarFile();
  clearDocumentCache();
  expect(file.exists).toBe(false);
});

test('cleanup succeeds when no shared file exists', () => {
  clearDocumentCache();
  expect(clearDocumentCache).not.toThrow();
});
