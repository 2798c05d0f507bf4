import { expect } from 'vitest';
import { addApprovedBooking } from '../support/payouts';
import { test } from '../support/server-test';

// axios and curl label a POST that has no body as a form.
test('a POST with no body is accepted whatever its Content-Type', async ({ world }) => {
  const ops = await world.addOps();
  for (const contentType of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const { status } = await ops.post('/ops/payouts', undefined, { 'content-type': contentType });
    expect(status, contentType).toBe(200);
  }
});

test('a form sent to a JSON route is rejected, not treated as an empty body', async ({ world }) => {
  const ops = await world.addOps();
  const booking = await addApprovedBooking(world, await world.addWorker());
  const form = new FormData();
  form.append('bookingIds', booking.id);

  expect(await ops.post('/ops/payouts', form)).toMatchObject({ status: 400, body: { code: 'invalid' } });
});

test('an error follows the quality values of Accept-Language', async ({ world }) => {
  const { body } = await world.stranger.get('/me', { 'accept-language': 'en;q=0.5, es-MX' });
  expect(body.message).toBe('Inicia sesión para continuar.');
});

test('a longitude too small for float8 arithmetic is read as 0', async ({ world }) => {
  const worker = await world.addWorker();
  const shift = await world.addShift({ site: await world.addSite({ lat: 89.95, lng: 0 }) });
  expect((await worker.get('/shifts?lat=89.9&lng=5e-324')).body.items).toMatchObject([{ id: shift.id }]);
});
