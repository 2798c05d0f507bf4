import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Inbox } from '../inbox/inbox';

/** Listens on a free loopback port and adds every e-mail to `inbox`. Nothing is relayed. */
export async function startSmtpServer(inbox: Inbox): Promise<{ url: string; close(): Promise<void> }> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The mailer keeps idle connections open, and `close` would wait for them.
    closeTimeout: 50,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          inbox.addMessage({ channel: 'email', recipient: address, title: subject, body: text.trim() });
        }
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
