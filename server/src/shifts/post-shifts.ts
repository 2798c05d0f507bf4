import { createHash } from 'node:crypto';
import type { PostedShift, ShiftPosting } from '@relevo/domain/api/ops-shifts';
import { Refusal } from '@relevo/domain/refusal';
import { resolvePostingRanges } from '@relevo/domain/shift-schedule';
import type { Context } from '../context';
import { acquireAdvisoryLock } from '../db/advisory-lock';
import { transact, type Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { assertSiteActive, lockSiteForShare } from '../sites/site-lock';
import { feedColumns } from './feed-columns';
import { readShift } from './shift-view';

const createKeyReusedError = (): Refusal =>
  new Refusal(409, 'idempotency_key_reused', {
    en: 'This was already posted with other details. Find it in Shifts and edit it there.',
    es: 'Esto ya se publicó con otros datos. Búscalo en Turnos y edítalo ahí.',
  });

/** Inserts every shift of `posting` and returns their ids in date order. */
async function insertShifts(tx: Tx, postedBy: string, posting: ShiftPosting): Promise<string[]> {
  const { siteId, roleId, breakMin, rateCents, headcount, minTier, dressCode, instructions } = posting;
  const terms = { siteId, roleId, breakMin, rateCents, headcount, minTier, dressCode, instructions };
  const site = await lockSiteForShare(tx, siteId);
  assertSiteActive(site);

  const values = resolvePostingRanges(posting, site.timeZone, tx.now).map((range) => ({
    ...terms,
    ...range,
    ...feedColumns(site, range),
    postedBy,
    createdAt: tx.now,
  }));
  const rows = await tx.db.insertInto('shifts').values(values).returningAll().execute();
  await recordHistory(
    tx,
    ...rows.map((row) => ({
      action: 'shift_posted' as const,
      details: {},
      actorId: postedBy,
      shiftId: row.id,
    })),
  );
  for (const row of rows) tx.signals.shift('posted', row);
  return rows.map((row) => row.id);
}

async function insertShiftsOnce(
  tx: Tx,
  postedBy: string,
  posting: ShiftPosting,
  idempotencyKey: string,
): Promise<string[]> {
  // zod emits keys in schema order, so equal postings serialise identically.
  const requestHash = createHash('sha256').update(JSON.stringify(posting)).digest('base64');
  await acquireAdvisoryLock(tx, `posting ${postedBy} ${idempotencyKey}`);
  const previous = await tx.db
    .selectFrom('shiftPostings')
    .select(['requestHash', 'shiftIds'])
    .where('postedBy', '=', postedBy)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (previous && previous.requestHash !== requestHash) throw createKeyReusedError();
  if (previous) return previous.shiftIds;

  const shiftIds = await insertShifts(tx, postedBy, posting);
  await tx.db
    .insertInto('shiftPostings')
    .values({ postedBy, idempotencyKey, requestHash, shiftIds })
    .execute();
  return shiftIds;
}

export function postShifts(
  ctx: Context,
  postedBy: string,
  posting: ShiftPosting,
  idempotencyKey?: string,
): Promise<PostedShift> {
  return transact(ctx, async (tx) => {
    const shiftIds = idempotencyKey
      ? await insertShiftsOnce(tx, postedBy, posting, idempotencyKey)
      : await insertShifts(tx, postedBy, posting);
    if (!shiftIds[0]) throw new Error('shiftIds is empty after a successful posting');
    return { ...(await readShift(tx.db, shiftIds[0])), shiftIds };
  });
}
