import { HOUR_MS } from '@relevo/domain/time';
import { hashToken } from '@relevo/server/auth/sessions';
import type { Answer } from '../support/api-client';
import { TEST_START } from '../support/clock';
import { otherCodeThan } from '../support/outbox';
import { addQueuedPayout, postOutcome } from '../support/payouts';
import { createApprovedBooking, createNoShow, requestReview } from '../support/reviews';
import { chicago, type Person } from '../support/seed';
import { approveVerification, createPdf, requestVerification } from '../support/verification-fixtures';
import type { World } from '../support/world';

async function readBody(request: Promise<Answer>) {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`Expected status 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

async function addVerification(ops: Person, worker: Person): Promise<string> {
  const document = new File([createPdf()], 'certificación.pdf');
  const verification = await readBody(requestVerification(worker, 'bartender', [document]));
  await readBody(approveVerification(ops, verification.id));
  return verification.documentUrls[0];
}

/** The shift starts 27 hours after TEST_START. */
async function addFullShift(world: World, ops: Person, worker: Person): Promise<string> {
  const site = await world.addSite({ name: "O'Hare Lounge", instructions: 'Door "B"\nAsk for Renée \\ Sam' });
  const posting = {
    siteId: site.id,
    roleId: 'bartender',
    date: '2027-01-08',
    start: '12:00',
    end: '01:00',
    breakMin: 30,
    rateCents: 2650,
    headcount: 1,
    minTier: 'new',
  };
  const shift = await readBody(ops.post('/ops/shifts', posting, { 'idempotency-key': 'fixture-posting' }));
  await readBody(worker.post(`/shifts/${shift.id}/book`));
  const waitlistedWorker = await world.addWorker({ name: '王芳' });
  await readBody(waitlistedWorker.post(`/shifts/${shift.id}/waitlist`));
  return shift.id;
}

async function addWorkHistory(world: World, ops: Person, worker: Person): Promise<string> {
  const noShow = await createNoShow(world, ops, worker, chicago('2027-01-04 09:00'));
  await readBody(requestReview(worker, noShow, 'penalty'));
  await world.addBooking(worker, await world.addShift({ inHours: -48 }), { status: 'submitted' });
  await world.addBooking(worker, await world.addShift({ inHours: -1 }), { status: 'checked_in' });
  await world.addBooking(worker, await world.addShift(), { status: 'cancelled' });
  await createApprovedBooking(world, ops, worker);
  const { items: payouts } = await readBody(ops.post('/ops/payouts'));
  await readBody(ops.post('/ops/payout-batches'));
  await readBody(postOutcome(ops, payouts[0].id, 'paid', { providerRef: 'TR-1001' }));
  return payouts[0].id;
}

async function addAnonymisedPayee(world: World, ops: Person) {
  const worker = await world.addWorker({
    name: 'Lee Park',
    deletionRequestedAt: chicago('2026-12-01 09:00'),
  });
  await addQueuedPayout(world, ops, worker, 40);
  await world.sweep('anonymise');
}

async function addFailedSignIn(world: World) {
  const contact = 'new@example.com';
  await readBody(world.stranger.post('/auth/otp/request', { contact }));
  await world.stranger.post('/auth/otp/verify', {
    contact,
    code: otherCodeThan(world.outbox.codeFor(contact)),
  });
}

async function addUndeliveredNotices(world: World, worker: Person) {
  await readBody(worker.post('/me/device-token', { token: 'fixture-device', platform: 'android' }));
  world.outbox.mail.failure = new Error('SMTP is down');
  world.clock.advance(2 * HOUR_MS);
  await world.sweep('remind');
  await world.sweep('alert-new-shifts');
  await world.sweep('deliver-notices');
}

async function replaceToken(world: World, person: Person, token: string) {
  await world.db
    .updateTable('sessions')
    .set({ tokenHash: hashToken(token) })
    .where('userId', '=', person.id)
    .execute();
  return token;
}

/** Adds rows to every table. Returns the API paths that read them, by token. */
export async function populateDatabase(world: World): Promise<Map<string, string[]>> {
  world.clock.freezeAt(TEST_START);
  const ops = await world.addOps();
  const worker = await world.addWorker({ name: 'José Núñez', roles: ['picker_packer'], shiftAlerts: true });
  const documentPath = await addVerification(ops, worker);
  const shiftId = await addFullShift(world, ops, worker);
  const payoutId = await addWorkHistory(world, ops, worker);
  await addAnonymisedPayee(world, ops);
  await addFailedSignIn(world);
  await addUndeliveredNotices(world, worker);
  await world.ctx.pool.query('insert into socket_io_attachments (payload) values ($1)', [
    Buffer.from([0, 255]),
  ]);

  const workerPaths = [
    '/me',
    '/shifts',
    '/bookings?tab=upcoming',
    '/bookings?tab=past',
    '/earnings',
    '/notices',
    `/payouts/${payoutId}`,
    documentPath,
  ];
  const opsPaths = [
    '/ops/sites',
    '/ops/timesheets',
    '/ops/payouts',
    '/ops/payout-batches',
    '/ops/reviews',
    '/ops/workers',
    `/ops/shifts/${shiftId}`,
    `/ops/history?workerId=${worker.id}`,
  ];
  return new Map([
    [await replaceToken(world, worker, 'fixture-worker'), workerPaths],
    [await replaceToken(world, ops, 'fixture-operations'), opsPaths],
  ]);
}
