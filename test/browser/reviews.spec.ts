import { createApprovedBooking, requestReview } from '../support/reviews';
import { button, expect, field, shown, test } from './support/fixtures';

test('a review request keeps its text after a network failure and can be resent', async ({
  page,
  world,
  openAs,
}) => {
  const worker = await world.addWorker();
  const booking = await createApprovedBooking(world, await world.addOps(), worker);
  await openAs(worker, `/app/booking/${booking.id}`);
  await button(page, 'Ask for a review').click();
  await field(page, 'What happened?').fill('I stayed until 5.');
  await page.route('**/reviews', (route) => route.abort(), { times: 1 });
  await button(page, 'Send request').click();
  await expect(shown(page, "We can't reach Relevo")).toBeVisible();
  await button(page, 'Send request').click();
  await expect(shown(page, '“I stayed until 5.”')).toBeVisible();
  await expect(page).toHaveURL(`/app/booking/${booking.id}`);
});

test('the worker sees an upheld review without refreshing', async ({ page, world, openAs, newDevice }) => {
  const ops = await world.addOps();
  const worker = await world.addWorker();
  const booking = await createApprovedBooking(world, ops, worker, { minutes: 420 });
  const { body: review } = await requestReview(worker, booking, 'hours');
  await openAs(worker, `/app/booking/${booking.id}`);
  await expect(shown(page, 'In review')).toBeVisible();

  const opsPage = await openAs(ops, `/app/ops/review/${review.id}`, await newDevice());
  await button(opsPage, 'Uphold').click();
  await field(opsPage, 'Total hours to pay').fill('7,5');
  await field(opsPage, 'Your answer to the worker').fill('The site confirmed it.');
  await button(opsPage, 'Uphold review').click();

  await expect(shown(page, 'The site confirmed it.')).toBeVisible();
  await expect(shown(page, /^\+\$9\.00$/)).toBeVisible();
});

test('a declined review gives the worker its reason and adds no pay', async ({ page, world, openAs }) => {
  const ops = await world.addOps();
  const worker = await world.addWorker();
  const booking = await createApprovedBooking(world, ops, worker, { minutes: 420 });
  const { body: review } = await requestReview(worker, booking, 'hours');
  await openAs(ops, `/app/ops/review/${review.id}`);
  await button(page, 'Decline').click();
  await field(page, 'Your answer to the worker').fill('The gate log shows 4:30.');
  await button(page, 'Decline review').click();

  await expect(shown(page, 'Review declined')).toBeVisible();
  expect((await worker.get('/notices')).body.items[0].body).toContain('The gate log shows 4:30.');
  expect((await worker.get('/earnings')).body.approvedCents).toBe(12600);
});

test("an open answer form reports a colleague's earlier answer", async ({ page, world, openAs }) => {
  const colleague = await world.addOps();
  const worker = await world.addWorker();
  const booking = await createApprovedBooking(world, colleague, worker);
  const { body: review } = await requestReview(worker, booking, 'hours');
  await openAs(await world.addOps(), `/app/ops/review/${review.id}`);
  await button(page, 'Uphold').click();
  await field(page, 'Your answer to the worker').fill('The site confirmed it.');
  await colleague.post(`/ops/reviews/${review.id}/answer`, { decision: 'declined', reason: 'No record.' });
  await expect(shown(page, 'Review declined')).toBeVisible();
  await button(page, 'Uphold review').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already');
});
