import type { PostcodeLocation } from '@relevo/domain/api/profile';
import { MIN_RADIUS_KM } from '@relevo/domain/fields/profile';
import { haversineKm } from '@relevo/domain/geo';
import { siteDate } from '@relevo/domain/site-time';
import type { Db } from '@relevo/server/db/tables';
import { transact, type Tx } from '@relevo/server/db/transaction';
import type { Routes } from '@relevo/server/http/routes';
import { findPostcode } from '@relevo/server/profile/postcodes';
import { z } from 'zod';
import { listDates } from './dates';
import { planOpenShifts } from './shift-plans';
import { insertMissingShifts } from './shifts';
import { CITY_SITES, type SiteDefinition } from './site-catalog';
import { definePostcodeSites, insertSiteIfMissing } from './sites';
import { listPostcodeSites, savePostcodeSite } from './state';

const SCHEDULE_DAYS = 21;

const postcodeInputSchema = z.object({ postcode: z.string() });

const listScheduledSites = async (db: Db): Promise<SiteDefinition[]> => [
  ...CITY_SITES,
  ...(await listPostcodeSites(db)),
];

async function postSiteSchedule(tx: Tx, site: SiteDefinition): Promise<void> {
  const dates = listDates(siteDate(tx.now, site.timeZone), 0, SCHEDULE_DAYS);
  const plans = dates.flatMap((date) => planOpenShifts(site, date)).filter((plan) => plan.startAt > tx.now);
  await insertSiteIfMissing(tx.db, site);
  await insertMissingShifts(tx, plans);
}

/** Extends every sample site's schedule to SCHEDULE_DAYS from now. */
export async function postOpenShifts(tx: Tx): Promise<void> {
  for (const site of await listScheduledSites(tx.db)) await postSiteSchedule(tx, site);
}

/** Adds a site, with its schedule, for each industry that has none within the minimum radius of `location`. */
async function addMissingSitesNear(tx: Tx, location: PostcodeLocation): Promise<void> {
  const sites = await listScheduledSites(tx.db);
  const nearbySites = sites.filter((site) => haversineKm(site, location) < MIN_RADIUS_KM);
  for (const site of definePostcodeSites(location)) {
    if (nearbySites.some(({ industry }) => industry === site.industry)) continue;
    await savePostcodeSite(tx.db, site);
    await postSiteSchedule(tx, site);
  }
}

/** Adds sample shifts around a ZIP code before its lookup or a profile update is answered. */
export const registerPostcodeHook: Routes = (api, ctx) => {
  api.addHook('preHandler', async (request) => {
    const input = postcodeInputSchema.safeParse(request.body ?? request.params);
    const location = input.success ? findPostcode(input.data.postcode) : undefined;
    if (location) await transact(ctx, (tx) => addMissingSitesNear(tx, location));
  });
};
