// A child process that prints the first payout order it sends, then crashes before it can record the outcome.
// Usage: crashing-payout-server.ts DATABASE_URL
import { writeSync } from 'node:fs';
import type { PayoutProvider } from '@relevo/server/providers';
import { startWorld } from './world';

const payouts: PayoutProvider = {
  async pay(order) {
    writeSync(process.stdout.fd, JSON.stringify(order));
    process.kill(process.pid, 'SIGKILL');
    throw new Error('The process survived SIGKILL');
  },
};

const world = await startWorld(process.argv[2], { providers: { payouts } });
await world.sweep('send-payouts');
