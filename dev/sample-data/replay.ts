import { Refusal } from '@relevo/domain/refusal';
import { DAY_MS, shifted } from '@relevo/domain/time';
import type { Context } from '@relevo/server/context';
import { createPayoutProvider } from '../stand-ins/payout-provider';

const UNREAD_NOTICE_AGE_MS = 3 * DAY_MS;

export interface SampleEvent {
  occursAt: Date;
  run(ctx: Context): Promise<unknown>;
}

/** Keeps backdated notices out of the mail, and marks the older ones as read. */
async function suppressNotices({ db, clock }: Context, createdAt: Date): Promise<void> {
  const isRecent = createdAt > shifted(clock.now(), -UNREAD_NOTICE_AGE_MS);
  await db
    .updateTable('notices')
    .set({ isEnqueued: true, readAt: isRecent ? null : createdAt })
    .where('isEnqueued', '=', false)
    .where('createdAt', '=', createdAt)
    .execute();
}

/**
 * Runs the server's own logic with the clock fixed at `occursAt`, so that counts, ledger rows, pay lines,
 * notices and history agree as they do in production.
 */
export async function replayEvent(ctx: Context, { occursAt, run }: SampleEvent): Promise<void> {
  try {
    await run({
      ...ctx,
      clock: { now: () => occursAt },
      payouts: createPayoutProvider(0),
      wake: () => undefined,
    });
  } catch (error) {
    // A 4xx means that a developer has already changed this booking, shift or account in the app.
    if (!(error instanceof Refusal)) throw error;
  }
  await suppressNotices(ctx, occursAt);
}
