import type { PostcodeLocation } from '@relevo/domain/api/profile';
import type { Industry } from '@relevo/domain/roles';
import type { Db } from '@relevo/server/db/tables';
import { findTimeZone } from '@relevo/server/sites/time-zone';
import { deriveUuid } from './deterministic';
import type { SiteDefinition } from './site-catalog';

const ARRIVAL_INSTRUCTIONS: Record<Industry, string> = {
  warehouse: 'Use the staff door beside loading dock B.',
  hospitality: 'Use the service entrance in the alley and ask for the captain.',
  facilities: 'Sign in at the front desk and take the service elevator.',
};

/** The offsets, in degrees, keep every site inside the minimum travel radius of 5 km. */
const POSTCODE_SITES = [
  {
    industry: 'warehouse',
    suffix: 'Distribution Center',
    street: '400 Commerce Dr',
    latOffset: -0.02,
    lngOffset: -0.018,
  },
  {
    industry: 'hospitality',
    suffix: 'Event Hall',
    street: '120 Main St',
    latOffset: 0.008,
    lngOffset: 0.006,
  },
  {
    industry: 'facilities',
    suffix: 'Park Suites',
    street: '75 Park Ave',
    latOffset: 0.016,
    lngOffset: -0.014,
  },
] as const;

export const getSiteId = (site: SiteDefinition): string => deriveUuid(`site ${site.address}`);

export function definePostcodeSites({ postcode, town, lat, lng }: PostcodeLocation): SiteDefinition[] {
  const [city] = town.split(',');
  const timeZone = findTimeZone({ lat, lng });
  return POSTCODE_SITES.map(({ industry, suffix, street, latOffset, lngOffset }) => ({
    name: `${city} ${suffix}`,
    industry,
    areaLabel: town,
    timeZone,
    address: `${street}, ${town} ${postcode}`,
    lat: Number((lat + latOffset).toFixed(4)),
    lng: Number((lng + lngOffset).toFixed(4)),
  }));
}

export async function insertSiteIfMissing(db: Db, site: SiteDefinition): Promise<void> {
  const { industry, ...columns } = site;
  await db
    .insertInto('sites')
    .values({ ...columns, id: getSiteId(site), instructions: ARRIVAL_INSTRUCTIONS[industry] })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
