import type { NewSite, OpsSite } from '@relevo/domain/api/ops-sites';
import { sql } from 'kysely';
import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/advisory-lock';
import { transact } from '../db/transaction';
import { toSiteResponse } from './site-view';
import { findTimeZone } from './time-zone';

/** Creates a site. A repeated request returns the active site that has identical fields. */
export function createSite(ctx: Context, input: NewSite): Promise<OpsSite> {
  const columns = {
    ...input,
    instructions: input.instructions ?? '',
    timeZone: input.timeZone ?? findTimeZone(input),
  };
  return transact(ctx, async (tx) => {
    await acquireAdvisoryLock(tx, `site ${input.name}`);
    const duplicate = await tx.db
      .selectFrom('sites')
      .selectAll()
      .where('archivedAt', 'is', null)
      // Redundant with the exact match below, but lets the query use sites_active_by_name.
      .where(sql<boolean>`lower(name) = lower(${input.name})`)
      .where((eb) => eb.and(columns))
      .executeTakeFirst();
    if (duplicate) return toSiteResponse(duplicate);

    const row = await tx.db.insertInto('sites').values(columns).returningAll().executeTakeFirstOrThrow();
    tx.signals.ops('ops-sites');
    return toSiteResponse(row);
  });
}
