import { exitWith } from '@relevo/server/startup-error';
import { waitForStopSignal } from '@relevo/server/stop-signal';
import { claimDatabase } from './claim-database';
import { startExpoServer, type ExpoServer } from './expo-server';
import { formatInstructions } from './instructions';
import { assertPortsFree } from './ports';
import { readDevSettings, type DevSettings } from './settings';

async function serveApp(expo: ExpoServer, settings: DevSettings): Promise<void> {
  await Promise.race([expo.waitUntilReady(), expo.rejectOnExit()]);
  console.log(formatInstructions(settings));
  await expo.rejectOnExit();
}

async function runDevelopment(): Promise<void> {
  const settings = readDevSettings();
  await claimDatabase(settings.DATABASE_URL);
  await assertPortsFree(settings);

  console.log(
    'Starting Relevo. The first start adds sample data and bundles the app, which takes about a minute.',
  );
  const stopSignal = waitForStopSignal();
  const expo = startExpoServer(settings);
  // Loading the server takes seconds. Imported here, it delays neither Expo nor the errors above.
  const { startBackend } = await import('./backend');
  const backend = await startBackend(settings);
  try {
    await Promise.race([stopSignal, serveApp(expo, settings)]);
  } finally {
    await Promise.all([expo.close(), backend.close()]);
  }
}

await runDevelopment().catch(exitWith);
// A stop signal during start-up leaves `waitUntilReady` polling.
process.exit();
