import { DAY_MS, HOUR_MS, shifted } from '@relevo/domain/time';
import type { Context } from '../context';
import type { Sweep } from '../jobs/sweep';
import { NETWORK_WINDOW_MS } from './network-limit';
import { OPS_IDLE_MS, WORKER_IDLE_MS } from './sessions';

async function clearExpired({ db, clock }: Context): Promise<void> {
  const ago = (ms: number): Date => shifted(clock.now(), -ms);
  // An expired code still counts toward the hour's sending limit, and a day-old lock toward the next one's length.
  await db.deleteFrom('signInCodes').where('createdAt', '<=', ago(HOUR_MS)).execute();
  await db.deleteFrom('signInGuards').where('updatedAt', '<=', ago(DAY_MS)).execute();
  await db.deleteFrom('signInWindows').where('startedAt', '<=', ago(NETWORK_WINDOW_MS)).execute();
  await db.deleteFrom('sessions').where('lastSeenAt', '<=', ago(WORKER_IDLE_MS)).execute();
  await db
    .deleteFrom('sessions')
    .where('lastSeenAt', '<=', ago(OPS_IDLE_MS))
    .where('userId', 'in', db.selectFrom('users').select('id').where('isOps', '=', true))
    .execute();
}

export const authSweeps: Sweep[] = [{ name: 'clear-expired', every: 'hour', run: clearExpired }];
