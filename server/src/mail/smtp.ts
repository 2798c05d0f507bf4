import { createTransport } from 'nodemailer';
import type { Mailer } from '../providers';
import { DEADLINE_MS } from '../within-deadline';

const SMTP_TIMEOUT_MS = 8000;

const DEFAULT_OPTIONS = {
  dnsTimeout: SMTP_TIMEOUT_MS,
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS,
  pool: true,
  // Exceeds the number of notices that a process sends at once, so a sign-in code never queues behind them.
  maxConnections: 50,
  // Below `socketTimeout`, so that an idle connection ends with QUIT.
  idleTimeout: 5000,
};

export function smtpMailer(url: string, from: string): Mailer {
  const address = new URL(url);
  // Nodemailer reads options from the address's query, where an operator can also set their own.
  for (const [name, value] of Object.entries(DEFAULT_OPTIONS)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, String(value));
  }
  const transport = createTransport(address.href, { from });
  return {
    async send({ to, subject, text }) {
      // Otherwise the pool would send a queued message after the caller has treated it as failed.
      const signal = AbortSignal.timeout(DEADLINE_MS);
      await transport.sendMail({ to: { name: '', address: to }, subject, text, signal });
    },
  };
}
