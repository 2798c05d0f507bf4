import type { Booking } from '@relevo/domain/api/booking';
import type { ShiftPosting } from '@relevo/domain/api/ops-shifts';
import type { NewSite } from '@relevo/domain/api/ops-sites';
import type { Shift } from '@relevo/domain/api/shift';
import { readSuccessBody, type ApiClient } from './api-client';
import type { TestClock } from './clock';
import { createVerificationForm } from './verification-form';

/** The real server or the stand-in. */
export interface Backend {
  clock: TestClock;
  createClient(token?: string): ApiClient;
  getSignInCode(contact: string): string;
  grantOps(contact: string): Promise<void>;
}

export const OPS_CONTACT = 'dispatcher@example.com';
export const WORKER_CONTACT = 'ana@example.com';
export const PROFILE = {
  name: 'Ana Rivera',
  dob: '2000-05-10',
  postcode: '60601',
  payoutEmail: WORKER_CONTACT,
};
export const SITE_POSITION = { lat: 41.867, lng: -87.6393 };
/** Starts one hour after `TEST_START`. */
export const SAME_DAY_SCHEDULE = { date: '2027-01-07', start: '10:00', end: '18:00' };

/** Starts four days after `TEST_START` and pays 135.00. */
export const POSTING = {
  roleId: 'picker_packer',
  date: '2027-01-11',
  start: '09:00',
  end: '17:00',
  breakMin: 30,
  rateCents: 1800,
  headcount: 5,
  minTier: 'new',
} as const;

const SITE = {
  name: 'Canal Street Depot',
  address: '1200 S Canal St',
  areaLabel: 'West Loop',
  ...SITE_POSITION,
};

/** Returns functions that set up test data through the API only, so that they work on any `backend`. */
export async function createScenario(backend: Backend) {
  const { clock } = backend;
  const anonymousClient = backend.createClient();

  async function signIn(contact = WORKER_CONTACT): Promise<ApiClient> {
    await readSuccessBody(anonymousClient.post('/auth/otp/request', { contact }));
    const code = backend.getSignInCode(contact);
    const { token } = await readSuccessBody(anonymousClient.post('/auth/otp/verify', { contact, code }));
    return backend.createClient(token);
  }

  const ops = await signIn(OPS_CONTACT);
  await backend.grantOps(OPS_CONTACT);

  async function addWorker({ contact = WORKER_CONTACT, isVerified = true } = {}): Promise<ApiClient> {
    const worker = await signIn(contact);
    await readSuccessBody(worker.patch('/me', PROFILE));
    if (!isVerified) return worker;
    const { id } = await readSuccessBody(
      worker.post('/verifications', createVerificationForm(POSTING.roleId)),
    );
    await readSuccessBody(ops.post(`/ops/verifications/${id}/decision`, { decision: 'approved' }));
    return worker;
  }

  function addSite(fields: Partial<NewSite> = {}): Promise<{ id: string }> {
    return readSuccessBody(ops.post('/ops/sites', { ...SITE, ...fields }));
  }

  async function addShift(fields: Partial<ShiftPosting> = {}): Promise<Shift> {
    const siteId = fields.siteId ?? (await addSite()).id;
    return readSuccessBody(ops.post('/ops/shifts', { ...POSTING, ...fields, siteId }));
  }

  async function addBooking(worker: ApiClient, fields: Partial<ShiftPosting> = {}): Promise<Booking> {
    const shift = await addShift(fields);
    return readSuccessBody(worker.post(`/shifts/${shift.id}/book`));
  }

  /** Checks in to a same-day shift at 20.00/h, and leaves the clock at the shift's end. */
  async function addCheckedInBooking(worker: ApiClient): Promise<Booking> {
    const { id, shift } = await addBooking(worker, { ...SAME_DAY_SCHEDULE, rateCents: 2000 });
    clock.freezeAt(shift.startAt);
    const booking = await readSuccessBody(worker.post(`/bookings/${id}/checkin`, SITE_POSITION));
    clock.freezeAt(shift.endAt);
    return booking;
  }

  async function addSubmittedBooking(worker: ApiClient): Promise<Booking> {
    const { id } = await addCheckedInBooking(worker);
    return readSuccessBody(worker.post(`/bookings/${id}/checkout`));
  }

  /** The approved pay is 150.00. */
  async function addApprovedBooking(worker: ApiClient): Promise<Booking> {
    const { id } = await addSubmittedBooking(worker);
    return readSuccessBody(ops.post(`/ops/timesheets/${id}/approve`, { minutes: 450, rating: 5 }));
  }

  async function addPayout(worker: ApiClient, outcome: { status: string; failureReason?: string }) {
    await addApprovedBooking(worker);
    const { items } = await readSuccessBody(ops.post('/ops/payouts'));
    return readSuccessBody(ops.post(`/ops/payouts/${items[0].id}/outcome`, outcome));
  }

  return {
    clock,
    getSignInCode: backend.getSignInCode,
    anonymousClient,
    ops,
    signIn,
    addWorker,
    addSite,
    addShift,
    addBooking,
    addCheckedInBooking,
    addSubmittedBooking,
    addApprovedBooking,
    addPayout,
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
