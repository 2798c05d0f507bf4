import type { PayoutOverview, PayoutTotal } from '@relevo/domain/api/ops-payouts';
import { MAX_BATCH_SIZE } from '@relevo/domain/payouts';
import { sql } from 'kysely';
import type { Context } from '../context';

export async function readPayoutOverview(ctx: Context): Promise<PayoutOverview> {
  const total = sql`json_build_object('payoutCount', count(*), 'amountCents', coalesce(sum(amount_cents), 0))`;
  const totals = await ctx.db
    .selectNoFrom([
      sql<PayoutTotal>`(
        select ${total} from (
          select sum(amount_cents) amount_cents from pay_lines where payout_id is null
          group by user_id having sum(amount_cents) > 0
        ) balances
      )`.as('queueable'),
      sql<PayoutTotal>`(
        select ${total} from (
          select amount_cents from payouts where status = 'queued' and attempt_id is null
          order by seq limit ${MAX_BATCH_SIZE}
        ) next_batch
      )`.as('exportable'),
      sql<number>`(select count(*) from payouts where status = 'failed')`.as('failedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...totals, hasProvider: ctx.payouts !== undefined };
}
