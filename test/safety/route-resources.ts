import { createNotices, fetchNotices } from '../support/notices';
import { addApprovedBooking, addQueuedPayout, postOutcome } from '../support/payouts';
import { requestReview } from '../support/reviews';
import { createPdf, requestVerification } from '../support/verification-fixtures';
import type { World } from '../support/world';

const SIGN_IN_CONTACT = 'returning.worker@example.com';

async function seedPeople(world: World) {
  const owner = await world.addWorker({
    authId: 'zoraida.login@example.com',
    name: 'Zoraida Quintanilla',
    dob: '1991-03-17',
    payoutEmail: 'zoraida.pay@example.com',
    lat: 41.88123,
    lng: -87.62345,
    roles: ['picker_packer'],
  });
  const otherWorker = await world.addWorker({ roles: ['picker_packer'] });
  return { owner, otherWorker, ops: await world.addOps() };
}

/** Seeds one of every resource for `owner`, each in a state where its routes succeed. */
export async function seedRouteResources(world: World) {
  const people = await seedPeople(world);
  const { owner, ops } = people;

  const openShift = await world.addShift({ inHours: 96 });
  const upcomingBooking = await world.addBooking(owner, await world.addShift({ inHours: 120 }));
  const fullShift = await world.addShift({ inHours: 144, headcount: 1 });
  await world.addBooking(await world.addWorker(), fullShift);
  await owner.post(`/shifts/${fullShift.id}/waitlist`);

  const startedBooking = await world.addBooking(owner, await world.addShift({ inHours: -1 }));
  const endedShift = await world.addShift({ inHours: -9 });
  const checkedInBooking = await world.addBooking(owner, endedShift, { status: 'checked_in' });
  const submittedShift = await world.addShift({ inHours: -24 });
  const submittedBooking = await world.addBooking(owner, submittedShift, { status: 'submitted' });
  const approvedBooking = await addApprovedBooking(world, owner, 2);
  const review = await requestReview(owner, approvedBooking, 'hours');

  await addQueuedPayout(world, ops, owner, 3);
  const batch = await ops.post('/ops/payout-batches');
  const failedPayoutId = await addQueuedPayout(world, ops, owner, 4);
  await postOutcome(ops, failedPayoutId, 'failed');
  const queuedPayoutId = await addQueuedPayout(world, ops, owner, 5);

  const verification = await requestVerification(owner, 'bartender', [new File([createPdf()], 'permit.pdf')]);
  await createNotices(world, owner);
  const [notice] = await fetchNotices(owner);
  await world.stranger.post('/auth/otp/request', { contact: SIGN_IN_CONTACT });

  return {
    people: { stranger: { token: undefined }, ...people },
    signIn: { contact: SIGN_IN_CONTACT, code: world.outbox.codeFor(SIGN_IN_CONTACT) },
    ids: {
      owner: owner.id,
      site: openShift.siteId,
      openShift: openShift.id,
      bookedShift: upcomingBooking.shiftId,
      fullShift: fullShift.id,
      upcomingBooking: upcomingBooking.id,
      startedBooking: startedBooking.id,
      checkedInBooking: checkedInBooking.id,
      submittedBooking: submittedBooking.id,
      approvedBooking: approvedBooking.id,
      review: review.body.id as string,
      batch: batch.body.id as string,
      failedPayout: failedPayoutId,
      queuedPayout: queuedPayoutId,
      verification: verification.body.id as string,
      document: verification.body.documents[0].id as string,
      notice: notice.id,
    },
  };
}

export type RouteResources = Awaited<ReturnType<typeof seedRouteResources>>;
export type Caller = keyof RouteResources['people'];
