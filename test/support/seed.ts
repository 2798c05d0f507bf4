import { estimatedCents, paidMinutes } from '@relevo/domain/pay';
import { TIER_REQUIREMENTS } from '@relevo/domain/reputation';
import { ROLE_IDS, type RoleId } from '@relevo/domain/roles';
import { instantAt } from '@relevo/domain/site-time';
import { HOUR_MS, MINUTE_MS, shifted } from '@relevo/domain/time';
import { openSession } from '@relevo/server/auth/sessions';
import { readBooking } from '@relevo/server/bookings/booking-view';
import type { Db, Tables } from '@relevo/server/db/tables';
import { readUser } from '@relevo/server/profile/user-view';
import type { Clock } from '@relevo/server/providers';
import { feedColumns } from '@relevo/server/shifts/feed-columns';
import { readShift } from '@relevo/server/shifts/shift-view';
import { sql, type Insertable } from 'kysely';
import { createApiClient } from './api-client';

type Columns<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;

/** The centre of ZIP code 60601. */
export const HOME = { lat: 41.8858, lng: -87.6181 };

/** The instant at which Chicago's clocks read "2027-01-11 09:00". */
export function chicago(reading: string) {
  const [date = '', time = ''] = reading.split(' ');
  return instantAt({ date, time }, 'America/Chicago')!;
}

/** Writes a test's starting rows straight to the database. Any column can be overridden. */
export function seeder(db: Db, clock: Clock, url: string) {
  let people = 0;
  let poster: Promise<{ id: string }> | undefined;
  let usualSite: ReturnType<typeof addSite> | undefined;

  /** Opens another session for an account, and returns its token and API client. */
  async function addSession({ id }: { id: string }) {
    const token = await openSession(db, id, clock.now());
    return { token, ...createApiClient(url, token) };
  }

  /** A signed-in account with no profile, and its API client. */
  async function addAccount({
    roles = [],
    ...columns
  }: Columns<'users'> & { roles?: readonly RoleId[] } = {}) {
    const now = clock.now();
    const { id } = await db
      .insertInto('users')
      .values({ authId: `person${++people}@example.com`, createdAt: now, ...columns })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (roles.length > 0) {
      await db
        .insertInto('verifications')
        .values(roles.map((roleId) => ({ userId: id, roleId, status: 'approved' as const, updatedAt: now })))
        .execute();
    }
    const session = await addSession({ id });
    return { id, user: await readUser(db, id), ...session };
  }

  /** Lives in Chicago's Loop, and is verified for every role unless `roles` says otherwise. */
  function addWorker(columns: Parameters<typeof addAccount>[0] = {}) {
    const { completedCount, reliability } = TIER_REQUIREMENTS[columns.tier ?? 'new'];
    return addAccount({
      name: 'Ana Rivera',
      dob: '2000-05-10',
      postcode: '60601',
      town: 'Chicago, IL',
      ...HOME,
      payoutEmail: 'ana@example.com',
      completedCount,
      ratingCount: completedCount,
      ratingSum: completedCount * 5,
      reliability: Math.max(80, reliability),
      roles: ROLE_IDS,
      ...columns,
    });
  }

  const addWorkers = (workerCount: number) =>
    Promise.all(Array.from({ length: workerCount }, () => addWorker()));

  const addOps = (columns: Columns<'users'> = {}) => addAccount({ isOps: true, ...columns });

  const addSite = (columns: Columns<'sites'> = {}) =>
    db
      .insertInto('sites')
      .values({
        name: 'Canal Street Depot',
        address: '1200 S Canal St, Chicago, IL 60607',
        areaLabel: 'West Loop, Chicago',
        lat: 41.867,
        lng: -87.6393,
        timeZone: 'America/Chicago',
        instructions: 'Loading dock B, on the river side',
        ...columns,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

  /** Eight hours at 18.00/h with a 30-minute break, four days from now, unless told otherwise. */
  async function addShift({
    site,
    inHours = 96,
    hours = 8,
    ...columns
  }: Columns<'shifts'> & {
    site?: Awaited<ReturnType<typeof addSite>>;
    inHours?: number;
    hours?: number;
  } = {}) {
    const now = clock.now();
    const at = site ?? (await (usualSite ??= addSite()));
    const startAt = columns.startAt ?? shifted(now, inHours * HOUR_MS - (now.getTime() % MINUTE_MS));
    const range = { startAt, endAt: columns.endAt ?? shifted(startAt, hours * HOUR_MS) };
    const { id } = await db
      .insertInto('shifts')
      .values({
        siteId: at.id,
        roleId: 'picker_packer',
        breakMin: 30,
        rateCents: 1800,
        headcount: 5,
        minTier: 'new',
        dressCode: 'Closed-toe shoes, long pants',
        instructions: 'Ask for the floor lead at the security desk.',
        postedBy: (await (poster ??= addOps({ authId: 'poster@example.com' }))).id,
        createdAt: now,
        ...range,
        ...feedColumns(at, range),
        ...columns,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return readShift(db, id);
  }

  /** A booking in any status, with on-time clockings, its pay line and the shift's count to match. */
  async function addBooking(
    worker: { id: string },
    { id: shiftId }: { id: string },
    columns: Columns<'bookings'> = {},
  ) {
    const now = clock.now();
    const shift = await readShift(db, shiftId);
    const [startAt, endAt] = [new Date(shift.startAt), new Date(shift.endAt)];
    const checkedIn = { checkInAt: startAt, checkInDistanceM: 40, checkInAccuracyM: 12 };
    const submitted = { ...checkedIn, checkOutAt: endAt };
    const byStatus = {
      booked: {},
      cancelled: { cancelledAt: now, cancelCause: 'worker' as const },
      checked_in: checkedIn,
      submitted,
      approved: {
        ...submitted,
        settledAt: now,
        approvedMinutes: paidMinutes(shift),
        rating: 5,
        payCents: estimatedCents(shift),
      },
      no_show: { settledAt: now },
    };
    const bookedAt = new Date(Math.min(now.getTime(), startAt.getTime() - 48 * HOUR_MS));
    const { id, status, approvedMinutes, payCents } = await db
      .insertInto('bookings')
      .values({
        shiftId,
        userId: worker.id,
        startAt,
        endAt,
        bookedAt,
        ...byStatus[columns.status ?? 'booked'],
        ...columns,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (status !== 'cancelled') {
      await sql`update shifts set booked_count = booked_count + 1,
        status = case when status = 'open' and booked_count + 1 = headcount then 'full' else status end
        where id = ${shiftId}`.execute(db);
    }
    if (status === 'approved') {
      await db
        .insertInto('payLines')
        .values({
          userId: worker.id,
          bookingId: id,
          kind: 'shift',
          minutes: approvedMinutes!,
          amountCents: payCents!,
          createdAt: now,
        })
        .execute();
    }
    return readBooking(db, id);
  }

  /** Keeps everyone signed in after the clock has jumped past a token's idle life. */
  const renewSessions = () => db.updateTable('sessions').set({ lastSeenAt: clock.now() }).execute();

  return {
    addSession,
    addAccount,
    addWorker,
    addWorkers,
    addOps,
    addSite,
    addShift,
    addBooking,
    renewSessions,
  };
}

export type Person = Awaited<ReturnType<ReturnType<typeof seeder>['addAccount']>>;
