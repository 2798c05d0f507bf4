import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { readToken } from '@/device/token-store';
import {
  deleteAppFiles,
  disconnectNetwork,
  expectText,
  launchApp,
  launchSignedIn,
  pressButton,
  scenario,
  terminateApp,
} from '../support/app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const FEED_ROW = /Canal Street Depot/;
const cacheFile = new File(Paths.document, 'relevo.answers.json');

// Each test starts after a run of the app that loaded the feed.
beforeEach(async () => {
  await scenario.addWorker();
  await scenario.addShift();
  await launchSignedIn();
  await expectText(FEED_ROW);
  terminateApp();
});

test('an offline restart shows the saved feed', async () => {
  disconnectNetwork();
  launchApp();
  await expectText('Offline — showing saved shifts');
  await expectText(FEED_ROW);
});

test('Book is disabled after an offline restart', async () => {
  disconnectNetwork();
  launchApp();
  await pressButton(FEED_ROW);
  expect(await screen.findByRole('button', { name: 'Book · $135.00' })).toBeDisabled();
});

test('a reinstall starts signed out although the secure store kept the token', async () => {
  deleteAppFiles();
  launchApp();
  await expectText('Sign in or create an account');
  expect(readToken()).not.toBeNull();
});

test('a truncated cache file is ignored', async () => {
  cacheFile.write(cacheFile.textSync().slice(0, 100));
  launchApp();
  await expectText(FEED_ROW);
});

test('the recovery screen restarts the app without the cached response that crashed it', async () => {
  // React logs the render error.
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  cacheFile.write(cacheFile.textSync().replaceAll('"roleId":"picker_packer"', '"roleId":"unknown"'));
  launchApp();
  await pressButton('Open Relevo again');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  jest.mocked(console.error).mockClear();
  launchApp();
  await expectText(FEED_ROW);
});
