import { createPdf } from '../support/verification-fixtures';
import { createVerificationForm } from '../support/verification-form';
import type { Caller, RouteResources } from './route-resources';
import type { RequestInput, RouteRequest } from './send-request';

/** `ops` has no worker profile. `owner` owns every seeded resource. */
export const EXPECTED_STATUS = {
  anyone: { stranger: 200, owner: 200, otherWorker: 200, ops: 200 },
  anyAccount: { stranger: 401, owner: 200, otherWorker: 200, ops: 200 },
  anyWorker: { stranger: 401, owner: 200, otherWorker: 200, ops: 403 },
  ownerOnly: { stranger: 401, owner: 200, otherWorker: 404, ops: 404 },
  ownerOrOps: { stranger: 401, owner: 200, otherWorker: 404, ops: 200 },
  opsOnly: { stranger: 401, owner: 403, otherWorker: 403, ops: 200 },
} satisfies Record<string, Record<Caller, number>>;

type Audience = keyof typeof EXPECTED_STATUS;

/** 50 m from the seeded site. */
export const DEVICE_POSITION = { lat: 41.86745, lng: -87.63912 };
export const PHONE_CONTACT = '+13125550142';
export const PUSH_TOKEN = 'PushToken[k7Qw9Zr2]';

const PROFILE = {
  name: 'Zoe Q',
  dob: '1992-04-18',
  postcode: '60607',
  radiusKm: 30,
  payoutEmail: 'zoe@example.com',
};
const SITE = {
  name: 'Pier 4',
  address: '4 Pier Rd',
  areaLabel: 'Loop',
  lat: 41.9,
  lng: -87.6,
  instructions: 'Gate B',
};
const SCHEDULE = { date: '2027-01-20', start: '09:00', end: '17:00', breakMin: 30 };
const TERMS = { roleId: 'picker_packer', rateCents: 1900, headcount: 3, minTier: 'new', dressCode: 'Boots' };
const REPEAT = { repeatWeekdays: [3, 4], repeatUntil: '2027-01-21' };
const FEED_FILTERS = {
  ...DEVICE_POSITION,
  radiusKm: 20,
  from: '2027-01-07',
  to: '2027-01-31',
  minRate: 1500,
};

/** One valid request for every route, grouped by who may call it. A new route needs one entry here. */
function createInputsByAudience({
  ids,
  signIn,
}: RouteResources): Record<Audience, Record<string, RequestInput>> {
  const reason = 'Confirmed with the site';
  const shift = { siteId: ids.site, ...SCHEDULE, ...TERMS, instructions: 'Gate B' };
  return {
    anyone: {
      'GET /health': {},
      'GET /openapi.json': {},
      'GET /auth/options': {},
      'POST /auth/otp/request': { body: { contact: PHONE_CONTACT } },
      'POST /auth/otp/verify': { body: signIn },
    },
    anyAccount: {
      'POST /auth/sign-out': {},
      'GET /me': {},
      'PATCH /me': { body: { ...PROFILE, locale: 'es', weekMask: 5, shiftAlerts: true } },
      'POST /me/deletion': {},
      'DELETE /me/deletion': {},
      'POST /me/device-token': { body: { token: PUSH_TOKEN, platform: 'ios' } },
      'GET /postcodes/:postcode': { params: ['60607'] },
      'GET /roles': {},
      'GET /shifts/summary': { query: { ...DEVICE_POSITION, radiusKm: 20 } },
      'GET /bookings': { query: { tab: 'past' } },
      'GET /notices': { query: { filter: 'all' } },
      'POST /notices/read': {},
    },
    anyWorker: {
      'POST /verifications': { body: createVerificationForm('cleaner', [new File([createPdf()], 'cv.pdf')]) },
      'GET /shifts': { query: FEED_FILTERS },
      'GET /shifts/day-counts': { query: FEED_FILTERS },
      'GET /shifts/:id': { params: [ids.bookedShift] },
      'GET /shifts/:id/similar': { params: [ids.fullShift] },
      'GET /shifts/:id/other-days': { params: [ids.fullShift] },
      'POST /shifts/:id/book': { params: [ids.openShift] },
      'POST /shifts/:id/waitlist': { params: [ids.fullShift] },
      'DELETE /shifts/:id/waitlist': { params: [ids.fullShift] },
      'GET /waitlist': {},
      'GET /earnings': {},
      'GET /me/ledger': {},
    },
    ownerOnly: {
      'GET /bookings/:id': { params: [ids.approvedBooking] },
      'GET /bookings/:id/calendar.ics': { params: [ids.upcomingBooking] },
      'POST /bookings/:id/cancel': { params: [ids.upcomingBooking] },
      'POST /bookings/:id/checkin': {
        params: [ids.startedBooking],
        body: { ...DEVICE_POSITION, accuracyM: 9 },
      },
      'POST /bookings/:id/checkout': { params: [ids.checkedInBooking] },
      'GET /bookings/:id/reviews': { params: [ids.approvedBooking] },
      'POST /bookings/:id/reviews': {
        params: [ids.startedBooking],
        body: { subject: 'check_in', message: 'No GPS' },
      },
      'GET /payouts/:id': { params: [ids.failedPayout] },
      'POST /notices/:id/read': { params: [ids.notice] },
    },
    ownerOrOps: {
      'GET /documents/:id': { params: [ids.document] },
    },
    opsOnly: {
      'GET /ops/today': {},
      'GET /ops/attendance': { query: { state: 'checked_in' } },
      'GET /ops/waiting-count': { query: { queue: 'timesheets' } },
      'GET /ops/directory-counts': {},
      'GET /ops/history': { query: { workerId: ids.owner } },
      'GET /ops/reach': { query: { siteId: ids.site, roleId: 'picker_packer' } },
      'GET /ops/sites': { query: { search: 'canal' } },
      'POST /ops/sites': { body: SITE },
      'GET /ops/sites/:id': { params: [ids.site] },
      'PATCH /ops/sites/:id': {
        params: [ids.site],
        body: { ...SITE, timeZone: 'America/Denver', isArchived: false },
      },
      'GET /ops/shifts': { query: { date: '2027-01-11', siteId: ids.site, status: 'open' } },
      'POST /ops/shifts': { body: { ...shift, ...REPEAT }, headers: { 'idempotency-key': 'key-1' } },
      'GET /ops/shifts/:id': { params: [ids.fullShift] },
      'PATCH /ops/shifts/:id': { params: [ids.bookedShift], body: { ...shift, revision: 1 } },
      'POST /ops/shifts/:id/cancel': { params: [ids.bookedShift], body: { reason } },
      'POST /ops/shifts/:id/message': { params: [ids.bookedShift], body: { message: 'Use gate C' } },
      'GET /ops/verifications': {},
      'GET /ops/verifications/:id': { params: [ids.verification] },
      'POST /ops/verifications/:id/decision': {
        params: [ids.verification],
        body: { decision: 'rejected', reason },
      },
      'GET /ops/timesheets': { query: { tab: 'waiting' } },
      'POST /ops/timesheets/approve': { body: { bookingIds: [ids.submittedBooking], rating: 5 } },
      'GET /ops/timesheets/:id': { params: [ids.submittedBooking] },
      'POST /ops/timesheets/:id/approve': {
        params: [ids.submittedBooking],
        body: { minutes: 400, rating: 5, reason },
      },
      'POST /ops/timesheets/:id/no-show': { params: [ids.startedBooking] },
      'POST /ops/timesheets/:id/attendance': {
        params: [ids.startedBooking],
        body: { checkIn: '08:00', checkOut: '08:45', reason },
      },
      'GET /ops/payouts': { query: { status: 'queued' } },
      'POST /ops/payouts': { body: { bookingIds: [ids.approvedBooking] } },
      'GET /ops/payouts/overview': {},
      'GET /ops/payouts/:id': { params: [ids.failedPayout] },
      'POST /ops/payouts/:id/outcome': {
        params: [ids.queuedPayout],
        body: { status: 'failed', providerRef: 'TR-1', failureReason: reason },
      },
      'POST /ops/payouts/:id/retry': { params: [ids.failedPayout] },
      'GET /ops/payout-batches': {},
      'POST /ops/payout-batches': {},
      'GET /ops/payout-batches/:id': { params: [ids.batch] },
      'GET /ops/payout-batches/:id/attempts': { params: [ids.batch] },
      'GET /ops/payout-batches/:id/csv': { params: [ids.batch] },
      'POST /ops/payout-batches/:id/outcome': {
        params: [ids.batch],
        body: { status: 'paid', providerRef: 'TR-2' },
      },
      'GET /ops/reviews': { query: { tab: 'pending' } },
      'GET /ops/reviews/:id': { params: [ids.review] },
      'POST /ops/reviews/:id/answer': {
        params: [ids.review],
        body: { decision: 'upheld', minutes: 480, rating: 5, reason },
      },
      'GET /ops/workers': { query: { search: 'zoraida.login@example.com' } },
      'GET /ops/workers/:id': { params: [ids.owner] },
      'GET /ops/workers/:id/bookings': { params: [ids.owner], query: { tab: 'upcoming' } },
      'GET /ops/workers/:id/ledger': { params: [ids.owner] },
      'POST /ops/workers/:id/roles/:roleId/revoke': {
        params: [ids.owner, 'picker_packer'],
        body: { reason },
      },
    },
  };
}

export function createRouteRequests(resources: RouteResources) {
  const requests: (RouteRequest & { audience: Audience })[] = [];
  for (const [audience, inputsByRoute] of Object.entries(createInputsByAudience(resources))) {
    for (const [route, input] of Object.entries(inputsByRoute)) {
      requests.push({ ...input, route, audience: audience as Audience });
    }
  }
  return requests;
}
