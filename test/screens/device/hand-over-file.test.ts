import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetHandedOverFiles, handOverFile } from '@/device/hand-over-file';

async function shareCalendarFile() {
  await handOverFile('shift.ics', {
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
  forgetHandedOverFiles();
  expect(file.exists).toBe(false);
});

test('cleanup succeeds when no shared file exists', () => {
  forgetHandedOverFiles();
  expect(forgetHandedOverFiles).not.toThrow();
});
