import { accountSchema } from '@relevo/domain/api/account';
import { signIn as signInSchema } from '@relevo/domain/api/auth';
import { MINUTE_MS } from '@relevo/domain/time';
import { expect } from 'vitest';
import { IN_SPANISH } from '../support/api-client';
import { otherCodeThan } from '../support/outbox';
import { PROFILE, WORKER_CONTACT, type Scenario } from '../support/scenario';
import { testContract } from './contract-test';

async function requestCode({ anonymousClient, getSignInCode }: Scenario) {
  await anonymousClient.post('/auth/otp/request', { contact: WORKER_CONTACT });
  return getSignInCode(WORKER_CONTACT);
}

function verifyCode({ anonymousClient }: Scenario, code: string) {
  return anonymousClient.post('/auth/otp/verify', { contact: WORKER_CONTACT, code });
}

testContract('the first sign-in creates an account with the default standing', async (scenario) => {
  const { body } = await verifyCode(scenario, await requestCode(scenario));
  expect(signInSchema.parse(body)).toMatchObject({
    isNew: true,
    user: { authId: WORKER_CONTACT, hasProfile: false, radiusKm: 20, reliability: 80, tier: 'new' },
  });
});

testContract('a worker with a profile is not new', async (scenario) => {
  await scenario.addWorker();
  const { body } = await verifyCode(scenario, await requestCode(scenario));
  expect(body.isNew).toBe(false);
});

testContract('a code expires after 10 minutes', async (scenario) => {
  const code = await requestCode(scenario);
  scenario.clock.advance(10 * MINUTE_MS);
  expect(await verifyCode(scenario, code)).toMatchObject({
    status: 400,
    body: { message: 'Code not valid' },
  });
});

testContract('an immediate resend is rejected', async (scenario) => {
  await requestCode(scenario);
  const response = await scenario.anonymousClient.post('/auth/otp/request', { contact: WORKER_CONTACT });
  expect(response).toMatchObject({ status: 429, body: { code: 'resend_too_soon' } });
});

testContract('five wrong codes lock the contact for 15 minutes', async (scenario) => {
  scenario.clock.freezeAt(scenario.clock.now());
  const code = await requestCode(scenario);
  for (let attempt = 0; attempt < 5; attempt++) await verifyCode(scenario, otherCodeThan(code));

  const response = await verifyCode(scenario, code);
  expect(response.status).toBe(429);
  expect(response.headers.get('retry-after')).toBe('900');
});

testContract('signing out revokes the token', async ({ signIn }) => {
  const account = await signIn();
  await account.post('/auth/sign-out');
  expect((await account.get('/me')).status).toBe(401);
});

testContract('an error message follows Accept-Language', async ({ anonymousClient }) => {
  const { body } = await anonymousClient.get('/me', IN_SPANISH);
  expect(body).toEqual({ code: 'unauthorized', message: 'Inicia sesión para continuar.' });
});

testContract('a worker route requires a profile', async ({ signIn }) => {
  const account = await signIn();
  expect(await account.get('/shifts')).toMatchObject({ status: 403, body: { code: 'profile_required' } });
});

testContract('an operations route is forbidden to a worker', async ({ addWorker }) => {
  const worker = await addWorker();
  expect(await worker.get('/ops/verifications')).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

testContract("a saved profile has the postcode's location", async ({ signIn }) => {
  const account = await signIn();
  const { body: location } = await account.get('/postcodes/60601');
  await account.patch('/me', PROFILE);

  const { body } = await account.get('/me');
  expect(location).toEqual({ postcode: '60601', town: 'Chicago, IL', lat: 41.8858, lng: -87.6181 });
  expect(accountSchema.parse(body)).toMatchObject({ ...PROFILE, ...location, hasProfile: true });
});

testContract('an invalid profile names each invalid field', async ({ signIn }) => {
  const account = await signIn();
  const { body } = await account.patch('/me', { ...PROFILE, dob: '2015-01-01', postcode: '00000' });
  expect(Object.keys(body.fields)).toEqual(['dob', 'postcode']);
});

testContract('changing the payout e-mail requires a recent code', async ({ addWorker, clock }) => {
  const worker = await addWorker();
  clock.advance(11 * MINUTE_MS);
  const response = await worker.patch('/me', { payoutEmail: 'other@example.com' });
  expect(response).toMatchObject({ status: 403, body: { code: 'code_required' } });
});

testContract('a device token is accepted', async ({ signIn }) => {
  const account = await signIn();
  const response = await account.post('/me/device-token', { token: 'device-1', platform: 'ios' });
  expect(response.status).toBe(200);
});

testContract('a deletion request revokes the token', async ({ addWorker }) => {
  const worker = await addWorker();
  await worker.post('/me/deletion');
  expect((await worker.get('/me')).status).toBe(401);
});
