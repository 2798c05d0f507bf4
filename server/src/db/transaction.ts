import type { Context } from '../context';
import type { SweepName } from '../jobs/names';
import type { Signals } from '../live/signals';
import type { Db } from './tables';

/** One transaction. Its signals and wake-ups are held back until it has committed. */
export interface Tx {
  db: Db;
  now: Date;
  signals: Signals;
  wake(sweep: SweepName): void;
}

export async function transact<Result>(ctx: Context, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const effects: (() => void)[] = [];
  const held =
    <Args extends unknown[]>(effect: (...args: Args) => void) =>
    (...args: Args): void =>
      void effects.push(() => effect(...args));
  const { worker, ops, shift, signedOut } = ctx.signals;
  const signals = { worker: held(worker), ops: held(ops), shift: held(shift), signedOut: held(signedOut) };

  const result = await ctx.db
    .transaction()
    .execute((db) => work({ db, now: ctx.clock.now(), signals, wake: held(ctx.wake) }));
  for (const effect of effects) effect();
  return result;
}
