export interface PushMessage {
  title: string;
  body: string;
  /** The app path that the message opens. */
  link: string;
}

/** Push has no vendor. An entry point that has one hands its gateway to the root. */
export interface PushGateway {
  /** Gives this device's push token. */
  register(userId: string): Promise<string>;
  /** Gives the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
