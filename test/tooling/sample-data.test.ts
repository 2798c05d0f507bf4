import { TIERS } from '@relevo/domain/reputation';
import { REVIEW_STATUSES } from '@relevo/domain/reviews/types';
import { ROLE_IDS } from '@relevo/domain/roles';
import { BOOKING_STATUSES, PAYOUT_STATUSES } from '@relevo/domain/statuses';
import { TIMESHEET_FLAGS } from '@relevo/domain/timesheet';
import { expect } from 'vitest';
import { chicago } from '../support/seed';
import { createSampleDataTest, listTimesheetFlags, queryValues, signIn } from './sample-world';

// The night shift in progress spans the spring clock change.
const test = createSampleDataTest(chicago('2027-03-14 03:10'));

test.for([
  {
    login: 'worker',
    expected: { tier: 'new', reliability: 80, roleIds: expect.arrayContaining([...ROLE_IDS]) },
  },
  {
    login: 'secondWorker',
    expected: { tier: 'new', reliability: 80, roleIds: expect.arrayContaining([...ROLE_IDS]) },
  },
  { login: 'trusted', expected: { tier: 'trusted' } },
  { login: 'top', expected: { tier: 'top' } },
  { login: 'unverified', expected: { hasProfile: true, roleIds: [] } },
  { login: 'ops', expected: { isOps: true } },
] as const)('the $login login is as documented', async ({ login, expected }, { world }) => {
  const client = await signIn(world, login);
  expect((await client.get('/me')).body).toMatchObject(expected);
});

test.for(['worker', 'secondWorker'] as const)('the %s login has no booking', async (login, { world }) => {
  const client = await signIn(world, login);
  expect((await client.get('/bookings?tab=upcoming')).body.items).toEqual([]);
  expect((await client.get('/bookings?tab=past')).body.items).toEqual([]);
});

test.for([
  { table: 'shifts', column: 'role_id', expected: ROLE_IDS },
  { table: 'shifts', column: 'min_tier', expected: TIERS },
  { table: 'shifts', column: 'status', expected: ['open', 'full', 'cancelled'] },
  { table: 'bookings', column: 'status', expected: BOOKING_STATUSES },
  { table: 'payouts', column: 'status', expected: PAYOUT_STATUSES },
  { table: 'pay_lines', column: 'kind', expected: ['shift', 'correction'] },
  { table: 'reviews', column: 'status', expected: REVIEW_STATUSES },
  { table: 'verifications', column: 'status', expected: ['pending', 'approved', 'rejected'] },
  { table: 'documents', column: 'file_name', expected: ['training-certificate.pdf', 'work-reference.pdf'] },
  { table: 'reliability_ledger', column: 'reason', expected: ['completed', 'late_cancel', 'no_show'] },
])('$table covers each $column', async ({ table, column, expected }, { world }) => {
  expect(await queryValues(world, `select distinct ${column} from ${table}`)).toEqual(
    expect.arrayContaining([...expected]),
  );
});

test('the waiting timesheets show every flag', async ({ world }) => {
  expect(await listTimesheetFlags(world)).toEqual(new Set(TIMESHEET_FLAGS));
});

test('the trusted login is on a waitlist', async ({ world }) => {
  const contacts = await queryValues(
    world,
    'select auth_id from waitlist_entries join users on users.id = user_id',
  );
  expect(contacts).toContain('trusted@relevo.test');
});

test.for(['pendingCents', 'approvedCents', 'paidCents'])(
  'the trusted login has %s',
  async (total, { world }) => {
    const trusted = await signIn(world, 'trusted');
    expect((await trusted.get('/earnings')).body[total]).toBeGreaterThan(0);
  },
);

test('no backdated notice is mailed', async ({ world }) => {
  await world.sweep('remind');
  await world.sweep('deliver-notices');
  expect(world.outbox.mail.sent).toEqual([]);
});

test.for(['59715', '96813', '00901', '60657'])(
  'a worker in ZIP code %s finds shifts within 5 km',
  async (postcode, { world }) => {
    const worker = await world.addWorker();
    await worker.patch('/me', { postcode, radiusKm: 5 });
    expect((await worker.get('/shifts?limit=20')).body.items).toHaveLength(20);
  },
);

test('the radius preview counts every role before the profile is saved', async ({ world }) => {
  const account = await world.addAccount();
  const { lat, lng } = (await account.get('/postcodes/04101')).body;

  const summary = await account.get(`/shifts/summary?lat=${lat}&lng=${lng}&radiusKm=5`);

  expect(new Set(summary.body.items.map((row: any) => row.roleId))).toEqual(new Set(ROLE_IDS));
});
