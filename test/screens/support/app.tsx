import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { Root } from '@/app/root';
import { forgetToken } from '@/device/token-store';
import { queryClient } from '@/state/query-client';
import { startSession } from '@/state/session';
import { createStandInBackend, STAND_IN_URL } from '../../stand-in/backend';
import { StandInServer } from '../../stand-in/server';
import { createScenario, WORKER_CONTACT, type Scenario } from '../../support/scenario';
import { installNativeFetch, sendNativeRequest } from './native-fetch';
import { reinitializeStores } from './zustand';

// Importing this module gives each test of the file a fresh install of the app and an empty stand-in.

jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./zustand').create,
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('@/services/live.service', () => ({
  ...jest.requireActual('@/services/live.service'),
  connectLive: () => jest.fn(),
}));

// With a cold cache, a screen's first render includes transforming its lazily required modules.
configure({ asyncUtilTimeout: 30_000 });
installNativeFetch();

// An infinite gcTime schedules no timer that would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

const consoleError = jest.spyOn(console, 'error');

export let server: StandInServer;
export let scenario: Scenario;
let unmountApp: (() => void) | undefined;

beforeEach(async () => {
  // The app runs on real timers and concurrent requests, whose updates occur outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  deleteAppFiles();
  await forgetToken();
  reinitializeStores();
  server = new StandInServer();
  scenario = await createScenario(createStandInBackend(server));
  sendNativeRequest.mockImplementation((request) => server.handleRequest(request));
});

afterEach(() => {
  terminateApp();
  expect(server.unmatchedRequests).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

export function deleteAppFiles(): void {
  for (const entry of Paths.document.list()) entry.delete();
}

export function disconnectNetwork(): void {
  sendNativeRequest.mockRejectedValue(new Error('Network request failed'));
}

export function terminateApp(): void {
  unmountApp?.();
  unmountApp = undefined;
  queryClient.clear();
}

/** Starts the app from its files and its secure store only. `url` is the link that opened it. */
export function launchApp(url: string | null = null): void {
  terminateApp();
  reinitializeStores();
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  unmountApp = render(<Root apiUrl={STAND_IN_URL} />).unmount;
}

/** Stores the session that `scenario` opened for `contact`, as an earlier sign-in on this device would have. */
export function storeSession(contact = WORKER_CONTACT): Promise<void> {
  const { token, user } = server.store.sessions.find((session) => session.user.authId === contact)!;
  return startSession(token, user);
}

export async function launchSignedIn(url: string | null = null): Promise<void> {
  await storeSession();
  launchApp(url);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
