import { getItem } from 'expo-secure-store';
import { forgetToken, saveToken, readToken } from '@/device/token-store';

beforeEach(() => saveToken('session-token'));

test('the token is written to the secure store', () => {
  expect(getItem('relevo.token')).toBe('session-token');
});

test('a stored token is read synchronously', () => {
  expect(readToken()).toBe('session-token');
});

test('a deleted token reads as null', async () => {
  await forgetToken();
  expect(readToken()).toBeNull();
});

test('a token that cannot be decrypted reads as null', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.mocked(getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(readToken()).toBeNull();
});
