import type { PushGateway, PushMessage } from '../../mobile/device/push-gateway';

export const LOCAL_PUSH_TOKEN_PREFIX = 'local-push-';

interface LocalPushGateway extends PushGateway {
  /** Delivers `message` to the app as if a push service had sent it. */
  fireMessage: (message: PushMessage) => void;
}

export function createLocalPushGateway(): LocalPushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: async (userId) => LOCAL_PUSH_TOKEN_PREFIX + userId,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    fireMessage(message) {
      for (const handler of handlers) handler(message);
    },
  };
}
