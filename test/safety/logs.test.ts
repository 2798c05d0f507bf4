import { expect, vi } from 'vitest';
import { createNotices } from '../support/notices';
import { DEVICE_POSITION, PHONE_CONTACT, PUSH_TOKEN } from './route-requests';
import { test, type RouteSuite } from './route-test';
import { sendRequest } from './send-request';

/** Calls every route, once with the right token and once with none. */
async function callEveryRoute({ world, requests, people, snapshot }: RouteSuite) {
  for (const request of requests) {
    const { token } = request.audience === 'opsOnly' ? people.ops : people.owner;
    await sendRequest(world.url, token, request);
    await sendRequest(world.url, undefined, request);
    if (!request.route.startsWith('GET ')) await snapshot.restoreTables();
  }
  await people.owner.get(`/unknown/${people.owner.token}?lat=${DEVICE_POSITION.lat}`);
  await people.owner.get(`/shifts/%?lat=${DEVICE_POSITION.lat}`);
}

/** Makes every provider fail with an error that quotes its input. Returns the code that could not be sent. */
async function failEveryProvider({ world, people: { owner } }: RouteSuite) {
  const rejectCall = (input: object) =>
    Promise.reject(new Error(`Provider rejected ${JSON.stringify(input)}`));
  const sendSms = vi.spyOn(world.outbox.sms, 'send').mockImplementation(rejectCall);
  vi.spyOn(world.outbox.mail, 'send').mockImplementation(rejectCall);
  vi.spyOn(world.outbox.push, 'send').mockImplementation(rejectCall);
  world.ctx.payouts = { pay: rejectCall };

  await world.stranger.post('/auth/otp/request', { contact: PHONE_CONTACT });
  await owner.post('/me/device-token', { token: PUSH_TOKEN, platform: 'ios' });
  await createNotices(world, owner);
  await world.sweep('deliver-notices');
  await world.sweep('send-payouts');

  const [unsentSms] = sendSms.mock.calls[0];
  return /\d{6}/.exec(unsentSms.text)![0];
}

/** PostgreSQL quotes the whole row in the `detail` of a constraint violation. */
async function failProfileUpdate({ world, people: { owner } }: RouteSuite) {
  await world.ctx.pool.query('alter table users add constraint injected_fault check (radius_km <> 33)');
  await owner.patch('/me', { radiusKm: 33 });
}

test('the logs of every route and failure hold no code, token, contact or coordinate', async ({ suite }) => {
  const { world, people, signIn } = suite;
  await callEveryRoute(suite);
  const unsentCode = await failEveryProvider(suite);
  await failProfileUpdate(suite);

  const { authId, payoutEmail, name, dob, lat, lng } = people.owner.user;
  const codes = [signIn.code, world.outbox.codeFor(PHONE_CONTACT), unsentCode];
  const tokens = [people.owner.token, people.ops.token, PUSH_TOKEN];
  const personalValues = [authId, payoutEmail, signIn.contact, PHONE_CONTACT, name, dob];
  const coordinates = [lat, lng, DEVICE_POSITION.lat, DEVICE_POSITION.lng];
  const privateValues = [...tokens, ...personalValues, ...coordinates].map(String);
  const logText = world.logLines.join('');

  expect(logText).toMatch(/checkin.*Provider rejected.*injected_fault/s);
  expect(privateValues.filter((value) => logText.includes(value))).toEqual([]);
  // Six digits can occur by chance inside a timestamp, so a code must match a whole word.
  expect(codes.filter((code) => new RegExp(`\\b${code}\\b`).test(logText))).toEqual([]);
});
