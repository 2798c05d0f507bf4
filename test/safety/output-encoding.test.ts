import { smtpMailer } from '@relevo/server/mail/smtp';
import { expect, onTestFinished } from 'vitest';
import { Inbox } from '../../dev/inbox/inbox';
import { startSmtpServer } from '../../dev/stand-ins/smtp-server';
import { seedBookedShift } from '../support/booked-shift';
import { addQueuedPayout } from '../support/payouts';
import { test } from '../support/server-test';
import { createPdf, requestVerification } from '../support/verification-fixtures';

test('a formula saved as a name is one text cell in the payout CSV', async ({ world }) => {
  const ops = await world.addOps();
  const worker = await world.addWorker();
  await worker.patch('/me', { name: '=1+1,"<script>"\r\n@SUM(A1)' });
  await addQueuedPayout(world, ops, worker);
  const { body: batch } = await ops.post('/ops/payout-batches');

  const { body: csv } = await ops.get(`/ops/payout-batches/${batch.id}/csv`);

  expect(csv.toString()).toContain(`,"'=1+1,""<script>"" @SUM(A1)",ana@example.com,135.00,`);
});

test('a payout e-mail that the CSV would have to escape is rejected with the cause', async ({ world }) => {
  const worker = await world.addWorker();
  for (const payoutEmail of ['+ana@example.com', '-ana@example.com', ' =ana@example.com']) {
    const { body } = await worker.patch('/me', { payoutEmail });
    expect(body.fields.payoutEmail).toContain('starts with +, - or =');
  }
});

test('no text of a shift can add a line to its calendar file', async ({ world }) => {
  const text = '=1+1<script>\\\nATTACH:a\rATTACH:b\r\nATTACH:c\u2028ATTACH:d';
  const site = await world.addSite({ name: text, address: text, instructions: text });
  const { worker, booking } = await seedBookedShift(world, { site, dressCode: text, instructions: text });

  const { body } = await worker.get(`/bookings/${booking.id}/calendar.ics`);

  const unfoldedContent = body.toString().replaceAll('\r\n ', '');
  expect(unfoldedContent).toContain(
    String.raw`LOCATION:=1+1<script>\\\nATTACH:a\nATTACH:b\nATTACH:c\nATTACH:d`,
  );
  expect(unfoldedContent).not.toMatch(/^ATTACH/m);
});

test('SMTP commands, headers and markup in a message arrive as body text', async ({ world }) => {
  const inbox = new Inbox();
  const smtpServer = await startSmtpServer(inbox);
  onTestFinished(smtpServer.close);
  world.ctx.mailer = smtpMailer(smtpServer.url, 'hello@example.com');
  const { ops, worker, shiftPath } = await seedBookedShift(world);
  const message = '<script>=1+1</script>\nBcc: other@example.com\n.\nRCPT TO:<other@example.com>';

  await ops.post(`${shiftPath}/message`, { message });
  await world.sweep('deliver-notices');

  expect(inbox.listMessages()).toMatchObject([
    {
      recipient: worker.user.authId,
      title: 'A message about your shift',
      body: expect.stringContaining(message),
    },
  ]);
});

test('a contact cannot add a mail header or a recipient', async ({ world }) => {
  for (const contact of [
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
    '<b@example.com>',
  ]) {
    expect((await world.stranger.post('/auth/otp/request', { contact })).status).toBe(400);
  }
});

test('a file name is sanitized and percent-encoded in Content-Disposition', async ({ world }) => {
  const worker = await world.addWorker({ roles: [] });
  const fileName = encodeURIComponent('..\\=1+1<script>\0\r\nSet-Cookie: "a"; (2).exe');
  const { body } = await requestVerification(worker, 'cleaner', [new File([createPdf()], fileName)]);

  const { headers } = await worker.get(body.documentUrls[0]);

  expect(headers.get('content-disposition')).toBe(
    "attachment; filename*=UTF-8''1%201%20script%20Set-Cookie%20a%20%282%29.pdf",
  );
});
