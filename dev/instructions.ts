import { networkInterfaces } from 'node:os';
import type { DevSettings } from './settings';
import { TEST_LOGINS } from './test-logins';

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

export function formatInstructions({ APP_PORT, INBOX_PORT, PORT }: DevSettings): string {
  const lanAddress = findLanAddress();
  const phoneLine = lanAddress
    ? `exp://${lanAddress}:${APP_PORT} in Expo Go, on the same network`
    : 'no network';
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ contact, description }) => `  ${contact.padEnd(25)}${description}`,
  );

  return `
Relevo is ready.

  App     http://localhost:${APP_PORT}
  Inbox   http://localhost:${INBOX_PORT}
  API     http://localhost:${PORT}
  Phone   ${phoneLine}

Test logins

${loginLines.join('\n')}

Try it

  1. Sign in with a test login, or sign up with any e-mail address or US mobile number and any ZIP code.
     The code prints here and shows in the inbox.
  2. If you signed up, request a role. There are two sample PDFs in dev/documents.
  3. In a private window, sign in as ${TEST_LOGINS.ops.contact} and approve the request under Verify.
  4. Back in the first window, open a shift and tap Book.

dev/README.md covers check-in and payouts. Ctrl-C stops everything.
`;
}
