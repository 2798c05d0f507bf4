import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createLogger } from './http/logging';
import { smtpMailer } from './mail/smtp';
import { systemClock, type Providers } from './providers';
import { startServer } from './server';
import { productionSettings, readSettings } from './settings';
import { STOP_SIGNALS, waitForStopSignal } from './stop-signal';

const DRAIN_MS = 20_000;

/** Runs Relevo from the environment's settings. An operator's own entry point may hand in more providers. */
export async function runProduction(providers: Partial<Providers> = {}): Promise<void> {
  const settings = readSettings(productionSettings);
  const { METRICS_HOST, METRICS_PORT } = settings;
  const log = createLogger('info');
  const server = await startServer(
    {
      databaseUrl: settings.DATABASE_URL,
      appSecret: settings.APP_SECRET,
      host: settings.HOST,
      port: settings.PORT,
      publicUrl: settings.PUBLIC_URL,
      trustProxy: settings.TRUST_PROXY,
      metricsAddress: METRICS_PORT === undefined ? undefined : { host: METRICS_HOST, port: METRICS_PORT },
      webRoot: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
      log,
    },
    { clock: systemClock, mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM), ...providers },
  );
  const shutdownOptions = { delay: DRAIN_MS, logger: log, skip: [...STOP_SIGNALS] };
  const shutdown = closeWithGrace(shutdownOptions, async ({ err }) => {
    if (err) log.fatal({ err }, 'stopping after an unexpected error');
    await server.close();
  });
  void waitForStopSignal().then(shutdown.close);
  server.startTimedWork();
}
