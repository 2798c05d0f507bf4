import { File, Paths } from 'expo-file-system';
import { savedFiles } from '@/device/saved-files';

test('an item is a JSON file in the document directory', () => {
  savedFiles.setItem('feed', '{"rows":[]}');
  expect(new File(Paths.document, 'feed.json').textSync()).toBe('{"rows":[]}');
});

test('a second write replaces the first', () => {
  savedFiles.setItem('language', '"English"');
  savedFiles.setItem('language', '"Español"');
  expect(savedFiles.getItem('language')).toBe('"Español"');
});

test('an item that was never written reads as null', () => {
  expect(savedFiles.getItem('missing')).toBeNull();
});

test('a removed item reads as null', () => {
  savedFiles.setItem('account', '{}');
  savedFiles.removeItem('account');
  expect(savedFiles.getItem('account')).toBeNull();
});

test('a write that runs out of storage keeps the previous item', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  savedFiles.setItem('account', '"previous"');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('"ne');
    throw new Error('No space left on device');
  });

  savedFiles.setItem('account', '"next"');

  expect(savedFiles.getItem('account')).toBe('"previous"');
});
