import type { Shift } from './api/shift';
import type { User } from './api/user';
import { haversineKm, type Point } from './geo';
import { profileRequired } from './refusal';
import { meetsTier, type Tier } from './reputation';
import { ROLES, type Industry, type RoleId } from './roles';
import { siteDate } from './site-time';
import { epochMs, type Instant } from './time';
import { weekMaskOf, WHOLE_WEEK } from './week';

export interface SearchArea extends Point {
  radiusKm: number;
}

export interface FeedFilters {
  industry?: Industry;
  /** Inclusive bounds on the start date at the site. */
  from?: string;
  to?: string;
  /** In cents per hour. */
  minRate?: number;
  fitsWeek?: boolean;
}

/** A worker's profile and filters, resolved into the conditions that a listed shift must meet. */
export interface FeedCriteria extends SearchArea, Pick<FeedFilters, 'from' | 'to'> {
  roleIds: readonly RoleId[];
  tier: Tier;
  minRateCents: number;
  weekMask: number;
}

/** The fields of a shift that decide whether it is listed. */
export interface VisibilityFields
  extends Point, Pick<Shift, 'status' | 'startAt' | 'roleId' | 'minTier' | 'rateCents'> {
  localDate: string;
  weekMask: number;
}

/** Returns the worker's home and travel radius, with any `overrides` applied. */
export function resolveSearchArea(
  worker: Pick<User, 'lat' | 'lng' | 'radiusKm'>,
  overrides: Partial<SearchArea> = {},
): SearchArea {
  const lat = overrides.lat ?? worker.lat;
  const lng = overrides.lng ?? worker.lng;
  if (lat === null || lng === null) throw profileRequired();
  return { lat, lng, radiusKm: overrides.radiusKm ?? worker.radiusKm };
}

export function createFeedCriteria(
  worker: Pick<User, 'lat' | 'lng' | 'radiusKm' | 'roleIds' | 'tier' | 'weekMask'>,
  filters: FeedFilters & Partial<SearchArea>,
): FeedCriteria {
  const { industry, from, to } = filters;
  return {
    ...resolveSearchArea(worker, filters),
    roleIds: worker.roleIds.filter((roleId) => !industry || ROLES[roleId].industry === industry),
    tier: worker.tier,
    from,
    to,
    minRateCents: filters.minRate ?? 0,
    // A weekMask of 0 means that the worker has stated no preference.
    weekMask: filters.fitsWeek && worker.weekMask !== 0 ? worker.weekMask : WHOLE_WEEK,
  };
}

export function isQualifiedForShift(
  worker: Pick<FeedCriteria, 'roleIds' | 'tier'>,
  shift: Pick<Shift, 'roleId' | 'minTier'>,
): boolean {
  return worker.roleIds.includes(shift.roleId) && meetsTier(worker.tier, shift.minTier);
}

/** The feed's visibility rule. A property test keeps the server's SQL equivalent to it. */
export function isShiftVisible(shift: VisibilityFields, criteria: FeedCriteria, now: Instant): boolean {
  return (
    shift.status === 'open' &&
    epochMs(shift.startAt) > epochMs(now) &&
    isQualifiedForShift(criteria, shift) &&
    shift.rateCents >= criteria.minRateCents &&
    (criteria.from === undefined || shift.localDate >= criteria.from) &&
    (criteria.to === undefined || shift.localDate <= criteria.to) &&
    (shift.weekMask & criteria.weekMask) === shift.weekMask &&
    haversineKm(criteria, shift) <= criteria.radiusKm
  );
}

export function toVisibilityFields(shift: Shift): VisibilityFields {
  const { status, startAt, roleId, minTier, rateCents, site } = shift;
  return {
    status,
    startAt,
    roleId,
    minTier,
    rateCents,
    lat: site.lat,
    lng: site.lng,
    localDate: siteDate(startAt, site.timeZone),
    weekMask: weekMaskOf(shift, site.timeZone),
  };
}

/** Site instructions can hold a current door code, which a past or cancelled booking must not reveal. */
export function omitSiteInstructions<Row extends Shift>(shift: Row): Row {
  return { ...shift, site: { ...shift.site, instructions: '' } };
}

/**
 * Anyone can sign up and open a shared link, and instructions can hold door codes or contact names.
 * They are removed unless the worker qualifies for the shift or holds it.
 */
export function redactInstructions<Detail extends Shift & { bookingId: string | null }>(
  shift: Detail,
  worker: Pick<User, 'roleIds' | 'tier'>,
): Detail {
  if (isQualifiedForShift(worker, shift) || shift.bookingId !== null) return shift;
  return omitSiteInstructions({ ...shift, instructions: '' });
}
