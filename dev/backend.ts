import { createLogger } from '@relevo/server/http/logging';
import { smtpMailer } from '@relevo/server/mail/smtp';
import { systemClock, type Providers } from '@relevo/server/providers';
import { startServer, type ServerOptions } from '@relevo/server/server';
import { startInboxServer } from './inbox/http-server';
import { Inbox } from './inbox/inbox';
import { scheduleSampleDataRefresh } from './sample-data';
import { registerPostcodeHook } from './sample-data/open-shifts';
import { seedDatabase } from './seed-database';
import type { DevSettings } from './settings';
import { createPayoutProvider } from './stand-ins/payout-provider';
import { createPushSender, createSmsSender } from './stand-ins/senders';
import { startSmtpServer } from './stand-ins/smtp-server';

const PAYOUT_DELAY_MS = 3000;

/** Starts the inbox, the stand-ins and the API on a database that `claimDatabase` has accepted. */
export async function startBackend(settings: DevSettings): Promise<{ close(): Promise<void> }> {
  const appUrl = `http://localhost:${settings.APP_PORT}`;
  const inbox = new Inbox();
  inbox.subscribe(({ code, recipient }) => {
    if (code) console.log(`\n>>> Sign-in code for ${recipient}: ${code}\n`);
  });
  const inboxServer = await startInboxServer(inbox, { port: settings.INBOX_PORT, appUrl });
  const smtpServer = await startSmtpServer(inbox);

  const options: ServerOptions = {
    databaseUrl: settings.DATABASE_URL,
    appSecret: settings.APP_SECRET,
    host: '0.0.0.0',
    port: settings.PORT,
    publicUrl: appUrl,
    extraRoutes: [registerPostcodeHook],
    log: createLogger('warn'),
  };
  const providers: Providers = {
    clock: systemClock,
    mailer: smtpMailer(smtpServer.url, 'Relevo <hello@relevo.test>'),
    sms: createSmsSender(inbox),
    push: createPushSender(inbox, appUrl),
    payouts: createPayoutProvider(PAYOUT_DELAY_MS),
  };
  await seedDatabase(options, providers);
  const server = await startServer(options, providers);
  server.startTimedWork();
  const stopSampleDataRefresh = scheduleSampleDataRefresh(server.ctx);

  return {
    async close() {
      await stopSampleDataRefresh();
      await server.close();
      await Promise.all([smtpServer.close(), inboxServer.close()]);
    },
  };
}
