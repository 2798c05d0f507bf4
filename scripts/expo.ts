import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Lets Expo run with no internet and no terminal. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The Hermes compiler has no binary for Linux on Arm. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
