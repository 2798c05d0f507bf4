import { sql } from 'kysely';
import { lockWorkers } from '../bookings/locks';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { transact, type Tx } from '../db/transaction';
import { processAllBatches } from '../jobs/batches';
import { eraseActivityData } from './erase';

const PAYEES_PER_QUERY = 100;

/** True for the `users` row in scope while wages are unpaid, or a timesheet or review could still add some. */
const MAY_BE_OWED_WAGES = sql<boolean>`(
  exists (select from payouts where user_id = users.id and status <> 'paid')
  or exists (select from bookings where user_id = users.id and status in ('booked', 'checked_in', 'submitted'))
  or exists (select from reviews where user_id = users.id and status = 'pending')
  or (select coalesce(sum(amount_cents), 0) from pay_lines where user_id = users.id and payout_id is null) > 0
)`;

/** Copies the name and payout e-mail before they are erased, so that owed wages stay payable. */
export async function retainPayeeIfOwed(db: Db, userId: string): Promise<void> {
  await sql`
    insert into payout_payees (user_id, name, email)
    select id, name, payout_email from users where id = ${userId} and ${MAY_BE_OWED_WAGES}`.execute(db);
}

async function releasePayee(tx: Tx, userId: string): Promise<void> {
  await lockWorkers(tx, [userId]);
  await sql`
    delete from payout_payees using users
    where users.id = ${userId} and payout_payees.user_id = users.id and not ${MAY_BE_OWED_WAGES}`.execute(
    tx.db,
  );
  // Settling the wages wrote new notices and reasons.
  await eraseActivityData(tx.db, userId);
}

/** Deletes each retained payee to whom nothing more can be owed. */
export async function releaseSettledPayees(ctx: Context): Promise<void> {
  await processAllBatches(PAYEES_PER_QUERY, async () => {
    const payees = await ctx.db
      .selectFrom('payoutPayees')
      .innerJoin('users', 'users.id', 'payoutPayees.userId')
      .select('users.id')
      .where(sql<boolean>`not ${MAY_BE_OWED_WAGES}`)
      .limit(PAYEES_PER_QUERY)
      .execute();
    for (const { id } of payees) await transact(ctx, (tx) => releasePayee(tx, id));
    return payees.length;
  });
}
