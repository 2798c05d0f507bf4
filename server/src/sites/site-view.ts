import type { OpsSite } from '@relevo/domain/api/ops-sites';
import { notFound } from '@relevo/domain/refusal';
import type { Db } from '../db/tables';
import type { SiteRow } from '../shifts/tables';

export function toSiteResponse(row: SiteRow): OpsSite {
  const { id, name, address, areaLabel, lat, lng, timeZone, instructions } = row;
  return {
    id,
    name,
    address,
    areaLabel,
    lat,
    lng,
    timeZone,
    instructions,
    isArchived: row.archivedAt !== null,
  };
}

export async function readSite(db: Db, siteId: string): Promise<OpsSite> {
  const row = await db
    .selectFrom('sites')
    .selectAll()
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow(notFound);
  return toSiteResponse(row);
}
