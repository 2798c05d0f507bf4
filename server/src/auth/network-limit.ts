import { normalizeIP } from '@fastify/rate-limit';
import { tooManyRequests } from '@relevo/domain/refusal';
import { MINUTE_MS, secondsUntil, shifted } from '@relevo/domain/time';
import { sql } from 'kysely';
import type { Context } from '../context';
import { keyedHash } from './keyed-hash';

export const NETWORK_WINDOW_MS = 10 * MINUTE_MS;

/** Enough for 200 people on one Wi-Fi, each with a resend or two and a few typos. */
const CALLS_PER_WINDOW = { request: 600, verify: 1200 } as const;

/** Counts a sign-in call against its network address, in PostgreSQL so that every process shares the count. */
export async function limitNetwork(
  { db, clock, appSecret }: Context,
  step: keyof typeof CALLS_PER_WINDOW,
  address: string,
): Promise<void> {
  const now = clock.now();
  // One IPv6 subscriber controls a whole /64, which normalizeIP maps to one value.
  const key = keyedHash(appSecret, step, normalizeIP(address));
  const running = sql`sign_in_windows.started_at > ${shifted(now, -NETWORK_WINDOW_MS)}`;
  const { calls, startedAt } = await db
    .insertInto('signInWindows')
    .values({ key, startedAt: now, calls: 1 })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        calls: sql`case when ${running} then sign_in_windows.calls + 1 else 1 end`,
        startedAt: sql`case when ${running} then sign_in_windows.started_at else excluded.started_at end`,
      }),
    )
    .returning(['calls', 'startedAt'])
    .executeTakeFirstOrThrow();
  if (calls > CALLS_PER_WINDOW[step])
    throw tooManyRequests(secondsUntil(shifted(startedAt, NETWORK_WINDOW_MS), now));
}
