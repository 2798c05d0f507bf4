import { createTransport } from 'nodemailer';
import type { Mailer } from '../providers';

const SILENCE_LIMIT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  // Nodemailer reads options from the address's query, where an operator can also set their own.
  for (const timeout of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, String(SILENCE_LIMIT_MS));
  }
  const transport = createTransport(address.href, { from });
  return {
    send: async ({ to, subject, text }) =>
      void (await transport.sendMail({ to: { name: '', address: to }, subject, text })),
  };
}
