import { MAX_PAGE_SIZE, type Page } from '@relevo/domain/api/common';
import type { FeedShift } from '@relevo/domain/api/feed';
import type { User } from '@relevo/domain/api/user';
import { addDays } from '@relevo/domain/calendar-date';
import { MAX_SIMILAR_SHIFTS, selectSimilarShifts, toFeedShift } from '@relevo/domain/feed-shift';
import { siteDate } from '@relevo/domain/site-time';
import type { TimeRange } from '@relevo/domain/time';
import { createFeedCriteria, type FeedFilters } from '@relevo/domain/visibility';
import type { Context } from '../context';
import { readShift, selectShifts, toShift } from '../shifts/shift-view';
import { readFeedPageJson } from './feed-page';

const MAX_OTHER_DAYS = 8;

function readHeldRanges({ db, clock }: Context, userId: string): Promise<TimeRange[]> {
  return db
    .selectFrom('bookings')
    .select(['startAt', 'endAt'])
    .where('userId', '=', userId)
    .where('status', 'not in', ['cancelled', 'no_show'])
    .where('endAt', '>', clock.now())
    .execute();
}

async function readCandidates(ctx: Context, user: User, filters: FeedFilters): Promise<FeedShift[]> {
  const pageJson = await readFeedPageJson(ctx, createFeedCriteria(user, filters), { limit: MAX_PAGE_SIZE });
  const page: Page<FeedShift> = JSON.parse(pageJson);
  return page.items;
}

/** Returns shifts that `user` can book instead of `shiftId`. Earlier days are read only if later ones have too few. */
export async function findSimilarShifts(ctx: Context, user: User, shiftId: string): Promise<FeedShift[]> {
  const target = await readShift(ctx.db, shiftId);
  if (user.deletionRequestedAt !== null) return [];
  const date = siteDate(target.startAt, target.site.timeZone);
  const heldRanges = await readHeldRanges(ctx, user.id);

  const similarShifts = selectSimilarShifts(
    target,
    await readCandidates(ctx, user, { from: date }),
    heldRanges,
  );
  if (similarShifts.length === MAX_SIMILAR_SHIFTS) return similarShifts;
  const earlierShifts = await readCandidates(ctx, user, { to: addDays(date, -1) });
  return selectSimilarShifts(target, [...similarShifts, ...earlierShifts], heldRanges);
}

/** Returns one open shift for each other day at the site of `shiftId`, preferring its role. Radius does not apply. */
export async function findOtherDayShifts(
  { db, clock }: Context,
  user: User,
  shiftId: string,
): Promise<FeedShift[]> {
  const target = await readShift(db, shiftId);
  const criteria = createFeedCriteria(user, {});
  if (criteria.roleIds.length === 0) return [];
  const rows = await selectShifts(db)
    .distinctOn('shifts.localDate')
    .where('shifts.siteId', '=', target.siteId)
    .where('shifts.startAt', '>', clock.now())
    .where('shifts.status', '=', 'open')
    .where('shifts.roleId', 'in', criteria.roleIds)
    .where('shifts.minTier', '<=', criteria.tier)
    .where('shifts.localDate', '!=', siteDate(target.startAt, target.site.timeZone))
    .orderBy('shifts.localDate')
    .orderBy((eb) => eb('shifts.roleId', '=', target.roleId), 'desc')
    .orderBy('shifts.startAt')
    .limit(MAX_OTHER_DAYS)
    .execute();
  return rows.map((row) => toFeedShift(toShift(row), criteria));
}
