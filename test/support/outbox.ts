import type { Mail, PushMessage } from '@relevo/server/providers';

/** Records what a sender was given. Set `failure` to make it fail. */
class Recorder<Message> {
  sent: Message[] = [];
  failure: Error | undefined;

  async send(message: Message) {
    if (this.failure) throw this.failure;
    this.sent.push(message);
  }
}

export class Outbox {
  mail = new Recorder<Mail>();
  sms = new Recorder<{ to: string; text: string }>();
  push = new Recorder<PushMessage>();

  clear() {
    for (const recorder of [this.mail, this.sms, this.push]) {
      recorder.sent = [];
      recorder.failure = undefined;
    }
  }

  /** The newest sign-in code sent to a contact. */
  codeFor(contact: string) {
    const codes = [...this.mail.sent, ...this.sms.sent].flatMap(({ to, text }) =>
      to === contact ? (/ (\d{6})\./.exec(text)?.[1] ?? []) : [],
    );
    const code = codes.at(-1);
    if (!code) throw new Error(`No code was sent to ${contact}`);
    return code;
  }
}

export const otherCodeThan = (code: string) => (code === '000000' ? '000001' : '000000');
