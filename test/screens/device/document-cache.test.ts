import { File, Paths } from 'expo-file-system';
import { cacheDownload, cachePickedFile, clearDocumentCache } from '@/device/document-cache';

function createPickedFile(content: string) {
  const file = new File(Paths.cache, 'picker-output.pdf');
  file.write(content);
  return file;
}

test('the upload part has the given file name', async () => {
  const { blob } = await cachePickedFile(createPickedFile('%PDF').uri, 'Mi currículum.pdf');
  expect((blob as File).name).toBe('Mi currículum.pdf');
});

test('two documents with the same name keep their own content', async () => {
  const first = await cachePickedFile(createPickedFile('first').uri, 'scan.pdf');
  await cachePickedFile(createPickedFile('second').uri, 'scan.pdf');
  expect(await first.blob.text()).toBe('first');
});

test("the picker's temporary copy is removed", async () => {
  const { uri } = createPickedFile('%PDF');
  await cachePickedFile(uri, 'scan.pdf');
  expect(new File(uri).exists).toBe(false);
});

test('clearing the cache deletes a downloaded document', () => {
  const uri = cacheDownload('scan.pdf', {
    bytes: new TextEncoder().encode('%PDF'),
    contentType: 'application/pdf',
  });
  expect(new File(uri).exists).toBe(true);
  clearDocumentCache();
  expect(new File(uri).exists).toBe(false);
});
