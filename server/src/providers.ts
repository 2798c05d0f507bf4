import type { Wording } from '@relevo/domain/wording';

// The outside world, as interfaces. An entry point hands in the ones that it has.

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  /** `to` is an E.164 number. */
  send(message: { to: string; text: string }): Promise<void>;
}

export interface PushMessage {
  token: string;
  platform: string;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  link: string;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

export interface PayoutOrder {
  /** The provider must pay a key at most once, and repeat its outcome when asked again. */
  key: string;
  email: string;
  amountCents: number;
  currency: string;
}

export type PayoutResult =
  { status: 'sent' | 'paid'; providerRef: string } | { status: 'failed'; failureReason: Wording };

export interface PayoutProvider {
  /** A throw means that the outcome is unknown. That, and `sent`, are asked again with the same key. */
  pay(order: PayoutOrder): Promise<PayoutResult>;
}

export interface Providers {
  clock: Clock;
  mailer: Mailer;
  sms?: SmsSender;
  push?: PushSender;
  payouts?: PayoutProvider;
}

export const systemClock: Clock = { now: () => new Date() };
