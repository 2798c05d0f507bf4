const MAX_MESSAGE_COUNT = 300;
const SIGN_IN_CODE_PATTERN = /^(?:Your Relevo code is|Tu código de Relevo es) (\d{6})\./;

interface InboxMessage {
  channel: 'email' | 'sms' | 'push';
  recipient: string;
  title: string;
  body: string;
  /** The screen that a push message opens. */
  url?: string;
  /** The sign-in code in `body`, if it has one. */
  code?: string;
  receivedAt: string;
}

type Listener = (message: InboxMessage) => void;

/** Keeps the latest messages of every stand-in in memory. */
export class Inbox {
  private messages: InboxMessage[] = [];
  private readonly listeners = new Set<Listener>();

  addMessage(content: Omit<InboxMessage, 'code' | 'receivedAt'>): void {
    const code = SIGN_IN_CODE_PATTERN.exec(content.body)?.[1];
    const message = { ...content, code, receivedAt: new Date().toISOString() };
    this.messages = [message, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
    for (const listener of this.listeners) listener(message);
  }

  /** Newest first. */
  listMessages(): InboxMessage[] {
    return this.messages;
  }

  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
