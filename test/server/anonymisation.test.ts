import { DELETION_GRACE_MS } from '@relevo/domain/deletion';
import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import { contactKeyOf } from '@relevo/server/auth/keyed-hash';
import { updateProfile } from '@relevo/server/profile/update-profile';
import { submitVerification } from '@relevo/server/roles/submit-verification';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { readSuccessBody } from '../support/api-client';
import { TEST_START } from '../support/clock';
import { test } from '../support/payout-test';
import { addQueuedPayout, postOutcome, runNextSendSweep, UNPAYABLE_EMAIL } from '../support/payouts';
import type { Person } from '../support/seed';
import { createAnswers } from '../support/verification-form';
import { TEST_SECRET, type World } from '../support/world';

const PROFILE = {
  authId: 'xiomara.login@example.com',
  name: 'Xiomara Quintanilla',
  dob: '1991-03-17',
  postcode: '60302',
  town: 'Oak Park, IL',
  lat: 41.894612,
  lng: -87.789734,
  payoutEmail: 'xiomara.pay@example.com',
};
const FREE_TEXT = 'hospital visit';
const DOCUMENT = '%PDF-1.4\nLicence of Xiomara\n%%EOF\n';

/** Each value as it appears in a row's JSON. */
const PERSONAL_VALUES = [
  ...Object.values(PROFILE).map((value) => (value === PROFILE.postcode ? `"${value}"` : String(value))),
  FREE_TEXT,
  Buffer.from(DOCUMENT).toString('hex'),
  contactKeyOf(TEST_SECRET, PROFILE.authId).toString('hex'),
];

/** Searches every table in the catalogue, and returns the personal values found in each. */
async function findPersonalValues(world: World) {
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(world.db);
  const valuesByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await world.ctx.pool.query(`select json_agg(source)::text json from ${name} source`);
    const values = PERSONAL_VALUES.filter((value) => rows[0].json?.includes(value));
    if (values.length > 0) valuesByTable[name] = values;
  }
  return valuesByTable;
}

async function addRejectedVerification(worker: Person, ops: Person) {
  const answers = ROLE_CRITERIA.bartender.questions.map(({ id }) => [id, true]);
  const form = new FormData();
  form.append('roleId', 'bartender');
  form.append('answers', JSON.stringify(Object.fromEntries(answers)));
  form.append('documents', new Blob([DOCUMENT]), `${FREE_TEXT}.pdf`);
  const { id } = await readSuccessBody(worker.post('/verifications', form));
  await readSuccessBody(
    ops.post(`/ops/verifications/${id}/decision`, {
      decision: 'rejected',
      reason: FREE_TEXT,
    }),
  );
}

/** Uses every route that stores text by or about a worker. */
async function addWorkerWithHistory(world: World, ops: Person) {
  const worker = await world.addWorker({ ...PROFILE, roles: ['picker_packer'] });
  await addRejectedVerification(worker, ops);
  await readSuccessBody(worker.post('/me/device-token', { token: FREE_TEXT, platform: 'ios' }));

  const shift = await world.addShift({ inHours: -24 });
  const { id: bookingId } = await world.addBooking(worker, shift);
  const attendance = { checkIn: '09:00', checkOut: '17:00', reason: FREE_TEXT };
  await readSuccessBody(ops.post(`/ops/timesheets/${bookingId}/attendance`, attendance));
  await readSuccessBody(
    ops.post(`/ops/timesheets/${bookingId}/approve`, {
      minutes: 400,
      rating: 5,
      reason: FREE_TEXT,
    }),
  );
  const review = await readSuccessBody(
    worker.post(`/bookings/${bookingId}/reviews`, {
      subject: 'hours',
      message: FREE_TEXT,
    }),
  );
  await readSuccessBody(
    ops.post(`/ops/reviews/${review.id}/answer`, {
      decision: 'declined',
      reason: FREE_TEXT,
    }),
  );
  await readSuccessBody(
    ops.post(`/ops/workers/${worker.id}/roles/picker_packer/revoke`, { reason: FREE_TEXT }),
  );

  const run = await readSuccessBody(ops.post('/ops/payouts'));
  await postOutcome(ops, run.items[0].id, 'paid');
  return worker;
}

async function expireDeletionRequest(world: World, person: Person) {
  await readSuccessBody(person.post('/me/deletion'));
  world.clock.advance(DELETION_GRACE_MS);
  await world.renewSessions();
}

async function anonymiseAccount(world: World, person: Person) {
  await expireDeletionRequest(world, person);
  await world.sweep('anonymise');
}

test('no table keeps personal data, except the payee in the payout record', async ({ world, ops }) => {
  await expireDeletionRequest(world, await addWorkerWithHistory(world, ops));
  await readSuccessBody(world.stranger.post('/auth/otp/request', { contact: PROFILE.authId }));
  const valuesBefore = Object.values(await findPersonalValues(world)).flat();
  expect(new Set(valuesBefore)).toEqual(new Set(PERSONAL_VALUES));

  await Promise.all([world.sweep('anonymise'), world.sweep('anonymise')]);
  expect(await findPersonalValues(world)).toEqual({
    'public.payout_attempts': [PROFILE.name, PROFILE.payoutEmail],
  });
});

test.for([
  { elapsedMs: DELETION_GRACE_MS - 1, expectedName: 'Ana Rivera' },
  { elapsedMs: DELETION_GRACE_MS, expectedName: null },
])(
  '$elapsedMs ms after the request the name is $expectedName',
  async ({ elapsedMs, expectedName }, { world, worker }) => {
    world.clock.freezeAt(TEST_START);
    await worker.post('/me/deletion');
    world.clock.advance(elapsedMs);
    await world.sweep('anonymise');
    expect(await world.db.selectFrom('users').select('name').execute()).toEqual([{ name: expectedName }]);
  },
);

test('hours approved after anonymisation are still paid', async ({ world, ops, worker, provider }) => {
  const booking = await world.addBooking(worker, await world.addShift({ inHours: -24 }), {
    status: 'submitted',
  });
  await anonymiseAccount(world, worker);
  await readSuccessBody(ops.post(`/ops/timesheets/${booking.id}/approve`, { minutes: 450, rating: 5 }));
  await world.sweep('batch-payouts');
  await runNextSendSweep(world);
  expect(provider.calls).toMatchObject([{ email: 'ana@example.com', amountCents: 13500 }]);
});

test('a no-show review upheld after anonymisation is still paid', async ({
  world,
  ops,
  worker,
  provider,
}) => {
  const booking = await world.addBooking(worker, await world.addShift({ inHours: -24 }));
  await readSuccessBody(ops.post(`/ops/timesheets/${booking.id}/no-show`));
  const review = await readSuccessBody(
    worker.post(`/bookings/${booking.id}/reviews`, {
      subject: 'penalty',
      message: 'I was there',
    }),
  );
  await anonymiseAccount(world, worker);
  const answer = { decision: 'upheld', reason: 'The site confirmed it', minutes: 450, rating: 5 };
  await readSuccessBody(ops.post(`/ops/reviews/${review.id}/answer`, answer));
  await world.sweep('batch-payouts');
  await runNextSendSweep(world);
  expect(provider.calls).toMatchObject([{ email: 'ana@example.com', amountCents: 13500 }]);
});

test("operations can correct an anonymised worker's failed address", async ({ world, ops, provider }) => {
  const worker = await world.addWorker({ payoutEmail: UNPAYABLE_EMAIL });
  const payoutId = await addQueuedPayout(world, ops, worker);
  await runNextSendSweep(world);
  await anonymiseAccount(world, worker);
  await readSuccessBody(ops.post(`/ops/payouts/${payoutId}/retry`, { payoutEmail: ' New@Example.com' }));
  await runNextSendSweep(world);
  expect([...provider.transfersByKey.values()]).toMatchObject([{ email: 'new@example.com' }]);
});

test('the retained payee and later free text are erased once nothing is owed', async ({ world, ops }) => {
  const worker = await world.addWorker(PROFILE);
  const booking = await world.addBooking(worker, await world.addShift({ inHours: -24 }), {
    status: 'submitted',
  });
  await anonymiseAccount(world, worker);
  await readSuccessBody(
    ops.post(`/ops/timesheets/${booking.id}/approve`, {
      minutes: 0,
      rating: 3,
      reason: FREE_TEXT,
    }),
  );
  await world.sweep('anonymise');
  expect(await findPersonalValues(world)).toEqual({});
});

test("an anonymised poster's shifts stay open", async ({ world, ops, worker }) => {
  const shift = await world.addShift({ postedBy: ops.id, inHours: 40 * 24 });
  await anonymiseAccount(world, ops);
  expect((await worker.get('/shifts')).body.items).toMatchObject([{ id: shift.id }]);
});

test('a profile update that was in progress during anonymisation is rejected', async ({ world, worker }) => {
  const viewer = { user: worker.user, sessionId: 'expired', signedInAt: world.clock.now() };
  await anonymiseAccount(world, worker);
  await expect(updateProfile(world.ctx, viewer, { name: PROFILE.name })).rejects.toThrow('unauthorized');
});

test('an upload that was in progress during anonymisation is rejected', async ({ world, worker }) => {
  const documents = [new File([DOCUMENT], 'licence.pdf')];
  await anonymiseAccount(world, worker);
  await expect(
    submitVerification(world.ctx, worker.id, {
      roleId: 'cleaner',
      answers: createAnswers('cleaner'),
      documents,
    }),
  ).rejects.toThrow('unauthorized');
});
