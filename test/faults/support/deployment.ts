import { Inbox } from '../../../dev/inbox/inbox';
import { startSmtpServer } from '../../../dev/stand-ins/smtp-server';
import { startServerProcess } from '../../support/server-process';
import { startDatabaseProxy, startTcpProxy } from './tcp-proxy';

/** Starts the production entry with a proxy in front of PostgreSQL and another in front of an SMTP server. */
export async function startDeployment(databaseUrl: string) {
  const inbox = new Inbox();
  const smtpServer = await startSmtpServer(inbox);
  const smtpProxy = await startTcpProxy(smtpServer.url);
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const settings = { SMTP_URL: smtpProxy.url, METRICS_PORT: '0' };
  const server = await startServerProcess(databaseProxy.url, settings);
  const metricsUrl = /Metrics are served at ([^"]+)/.exec(server.logLines.join())![1];

  return {
    ...server,
    metricsUrl,
    smtpProxy,
    databaseProxy,
    listMail: (recipient: string) => inbox.listMessages().filter((mail) => mail.recipient === recipient),
    fetchMetrics: async () => (await fetch(metricsUrl)).text(),
    async close() {
      await server.stop('SIGKILL');
      await Promise.all([databaseProxy.close(), smtpProxy.close()]);
      await smtpServer.close();
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
