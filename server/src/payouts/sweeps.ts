import type { Context } from '../context';
import type { Sweep } from '../jobs/sweep';
import { queueAllPayouts } from './queue';
import { sendPayouts } from './send';

async function batchPayouts(ctx: Context): Promise<void> {
  const run = await queueAllPayouts(ctx);
  if (run.payoutCount > 0) ctx.log.info(run, 'payouts queued');
}

export const payoutSweeps: Sweep[] = [
  { name: 'batch-payouts', every: 'hour', run: batchPayouts },
  { name: 'send-payouts', every: 'minute', run: sendPayouts },
];
