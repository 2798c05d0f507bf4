import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { StartupError } from '@relevo/server/startup-error';
import { EXPO_CLI, EXPO_ENV } from '../scripts/expo';
import type { DevSettings } from './settings';

const POLL_INTERVAL_MS = 250;

export interface ExpoServer {
  /** Resolves once the web bundle is built, so that the first page load is immediate. */
  waitUntilReady(): Promise<void>;
  /** Rejects when the process ends. */
  rejectOnExit(): Promise<never>;
  close(): Promise<void>;
}

async function fetchWhenListening(url: URL): Promise<string> {
  for (;;) {
    // A failed connection means that Expo is still starting. `rejectOnExit` reports a failed start.
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return response.text();
    if (response)
      throw new StartupError(`Expo answered ${response.status} for ${url.pathname}. Its error is above.`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Starts Expo's development server for the dev/app workspace. */
export function startExpoServer(settings: DevSettings): ExpoServer {
  const child = spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(settings.APP_PORT)], {
    cwd: fileURLToPath(new URL('app', import.meta.url)),
    env: {
      ...EXPO_ENV,
      EXPO_PUBLIC_API_PORT: String(settings.PORT),
      // Bundles the operations screens at start-up instead of at the first operations sign-in.
      EXPO_NO_METRO_LAZY: '1',
    },
    // With piped output Expo shows no interactive menu, so it behaves the same with and without a terminal.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.pipe(process.stdout);
  const exited = once(child, 'exit');
  // Covers an uncaught exception, which skips `close`.
  process.once('exit', () => child.kill());

  return {
    async waitUntilReady() {
      const pageUrl = new URL(`http://127.0.0.1:${settings.APP_PORT}`);
      const html = await fetchWhenListening(pageUrl);
      const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
      if (!bundlePath) throw new Error(`The page at ${pageUrl.href} has no script element`);
      await fetchWhenListening(new URL(bundlePath, pageUrl));
    },
    async rejectOnExit() {
      await exited;
      throw new StartupError(`Expo exited unexpectedly (${child.signalCode ?? child.exitCode}).`);
    },
    async close() {
      child.kill();
      await exited;
    },
  };
}
