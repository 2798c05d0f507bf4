import { smtpMailer } from '@relevo/server/mail/smtp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLocalPushGateway } from '../../dev/app/local-push-gateway';
import { Inbox } from '../../dev/inbox/inbox';
import { createPayoutProvider, FAILING_PAYOUT_EMAIL } from '../../dev/stand-ins/payout-provider';
import { createSmsSender } from '../../dev/stand-ins/senders';
import { startSmtpServer } from '../../dev/stand-ins/smtp-server';
import { test as serverTest } from '../support/server-test';

const ORDER = { key: 'attempt-1', email: 'ana@example.com', amountCents: 15000, currency: 'USD' };
const PUSH_MESSAGE = { title: 'Booked', body: 'Canal Street Depot', link: '/app/my-shifts' };

test('mail sent by SMTP reaches the inbox decoded', async () => {
  const inbox = new Inbox();
  const smtpServer = await startSmtpServer(inbox);
  onTestFinished(smtpServer.close);

  await smtpMailer(smtpServer.url, 'hello@example.com').send({
    to: 'ana@example.com',
    subject: 'Mañana',
    text: '¿Estás ahí?',
  });

  expect(inbox.listMessages()).toMatchObject([
    { channel: 'email', recipient: 'ana@example.com', title: 'Mañana', body: '¿Estás ahí?' },
  ]);
});

test('mail that times out in the SMTP pool is never sent', async () => {
  const inbox = new Inbox();
  const smtpServer = await startSmtpServer(inbox);
  onTestFinished(smtpServer.close);
  const mailer = smtpMailer(`${smtpServer.url}?maxConnections=1`, 'hello@example.com');
  const sendMail = (subject: string) => mailer.send({ to: 'ana@example.com', subject, text: 'Hello' });
  const timeoutController = new AbortController();

  const firstSend = sendMail('First');
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  const queuedSend = sendMail('Timed out');
  timeoutController.abort();
  await Promise.allSettled([firstSend, queuedSend, sendMail('Last')]);

  expect(
    inbox
      .listMessages()
      .map((message) => message.title)
      .sort(),
  ).toEqual(['First', 'Last']);
});

serverTest.for(['en', 'es'])(
  'the inbox extracts the code from a sign-in message in %s',
  async (locale, { world }) => {
    const inbox = new Inbox();
    await world.stranger.post(
      '/auth/otp/request',
      { contact: '+13125550142' },
      { 'accept-language': locale },
    );

    await createSmsSender(inbox).send(world.outbox.sms.sent[0]);

    expect(inbox.listMessages()[0].code).toBe(world.outbox.codeFor('+13125550142'));
  },
);

test('the payout stand-in repeats its result for the same key', async () => {
  const firstResult = await createPayoutProvider(0).pay(ORDER);
  expect(await createPayoutProvider(0).pay(ORDER)).toEqual({ ...firstResult, status: 'paid' });
});

test('the payout stand-in fails for the documented address', async () => {
  const result = await createPayoutProvider(0).pay({ ...ORDER, email: FAILING_PAYOUT_EMAIL });
  expect(result.status).toBe('failed');
});

test('a push message fired by hand reaches a handler until it unsubscribes', () => {
  const gateway = createLocalPushGateway();
  const handleMessage = vi.fn();
  const unsubscribe = gateway.onMessage(handleMessage);

  gateway.fireMessage(PUSH_MESSAGE);
  unsubscribe();
  gateway.fireMessage(PUSH_MESSAGE);

  expect(handleMessage).toHaveBeenCalledExactlyOnceWith(PUSH_MESSAGE);
});
