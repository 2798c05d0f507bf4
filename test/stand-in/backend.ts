import { createApiClient } from '../support/api-client';
import type { Backend } from '../support/scenario';
import type { StandInServer } from './server';

export const STAND_IN_URL = 'https://relevo.test';

export function createStandInBackend(server: StandInServer): Backend {
  const fetchFromStandIn = (url: string, init: RequestInit) => server.handleRequest(new Request(url, init));
  return {
    clock: server.clock,
    createClient: (token) => createApiClient(STAND_IN_URL, token, fetchFromStandIn),
    getSignInCode: (contact) => server.getSignInCode(contact),
    async grantOps(contact) {
      server.store.users.find(({ authId }) => authId === contact)!.isOps = true;
    },
  };
}
