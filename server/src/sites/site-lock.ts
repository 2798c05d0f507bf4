import type { OpsSite } from '@relevo/domain/api/ops-sites';
import { invalid } from '@relevo/domain/refusal';
import type { Tx } from '../db/transaction';
import { toSiteResponse } from './site-view';

/** Reads a site and blocks edits to it while shifts copy its location. Call it before locking workers or shifts. */
export async function lockSiteForShare(tx: Tx, siteId: string): Promise<OpsSite> {
  const row = await tx.db
    .selectFrom('sites')
    .selectAll()
    .where('id', '=', siteId)
    .forShare()
    .executeTakeFirst();
  if (row) return toSiteResponse(row);
  throw invalid({ siteId: { en: "We couldn't find that site.", es: 'No encontramos ese sitio.' } });
}

export function assertSiteActive(site: OpsSite): void {
  if (!site.isArchived) return;
  throw invalid({
    siteId: {
      en: 'This site is archived. Restore it or choose another.',
      es: 'Este sitio está archivado. Restáuralo o elige otro.',
    },
  });
}
