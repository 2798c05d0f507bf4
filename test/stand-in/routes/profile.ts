import { pageQuery } from '@relevo/domain/api/common';
import { deviceTokenSchema } from '@relevo/domain/api/notices';
import { profileUpdateSchema, type PostcodeLocation } from '@relevo/domain/api/profile';
import { UNKNOWN_POSTCODE_MESSAGE } from '@relevo/domain/fields/profile';
import { isProfileComplete, resolveProfileUpdate } from '@relevo/domain/profile';
import { assertRecentSignIn } from '@relevo/domain/reauthentication';
import { Refusal } from '@relevo/domain/refusal';
import { epochMs } from '@relevo/domain/time';
import { parseInput } from '@relevo/server/http/validation';
import { retryFailedPayouts } from '../payout-records';
import { releaseBooking } from '../records';
import { paginateItems, type Route, type RouteRequest } from '../route';
import { filterByUser } from '../store';

const POSTCODES: PostcodeLocation[] = [
  { postcode: '60601', town: 'Chicago, IL', lat: 41.8858, lng: -87.6181 },
];

function findPostcode(postcode: string) {
  return POSTCODES.find((location) => location.postcode === postcode);
}

function getPostcode({ id }: RouteRequest) {
  const location = findPostcode(id);
  if (!location) throw new Refusal(404, 'not_found', UNKNOWN_POSTCODE_MESSAGE);
  return location;
}

function updateProfile({ store, session, user, body, now }: RouteRequest) {
  const changes = resolveProfileUpdate(parseInput(profileUpdateSchema, body), findPostcode, now);
  if (changes.payoutEmail !== undefined) {
    const replacesAddress = user.payoutEmail !== null && user.payoutEmail !== changes.payoutEmail;
    if (replacesAddress) assertRecentSignIn(session.signedInAt, now);
    retryFailedPayouts(store, user);
  }
  Object.assign(user, changes);
  user.hasProfile = isProfileComplete(user);
  return user;
}

function requestDeletion({ store, user, now }: RouteRequest) {
  user.deletionRequestedAt ??= now.toISOString();
  for (const booking of filterByUser(store.bookings, user)) {
    const isFuture = epochMs(booking.shift.startAt) > epochMs(now);
    if (booking.status === 'booked' && isFuture) releaseBooking(booking, 'deletion', now);
  }
  store.sessions = store.sessions.filter((session) => session.user !== user);
  return user;
}

function saveDeviceToken({ session, body }: RouteRequest) {
  session.deviceToken = parseInput(deviceTokenSchema, body);
  return {};
}

function listLedgerEntries({ store, user, query }: RouteRequest) {
  return paginateItems(filterByUser(store.ledgerEntries, user), parseInput(pageQuery, query));
}

export const PROFILE_ROUTES: Route[] = [
  { pattern: 'GET /me', access: 'account', handle: ({ user }) => ({ ...user, unreadNoticeCount: 0 }) },
  { pattern: 'PATCH /me', access: 'account', handle: updateProfile },
  { pattern: 'POST /me/deletion', access: 'account', handle: requestDeletion },
  { pattern: 'POST /me/device-token', access: 'account', handle: saveDeviceToken },
  { pattern: 'GET /me/ledger', access: 'worker', handle: listLedgerEntries },
  { pattern: 'GET /postcodes/:id', access: 'account', handle: getPostcode },
];
