import { isDeepStrictEqual } from 'node:util';
import type { OpsSite, SitePatch } from '@relevo/domain/api/ops-sites';
import type { Shift, Site } from '@relevo/domain/api/shift';
import { notFound } from '@relevo/domain/refusal';
import { hasSiteMoved } from '@relevo/domain/shift-changes';
import { applyShiftPatch } from '@relevo/domain/shift-edit';
import type { Context } from '../context';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { lockRosters, transactWithRosterRetry } from '../shifts/roster-locks';
import { saveShiftEdit } from '../shifts/save-shift-edit';
import { selectShifts, toShift } from '../shifts/shift-view';
import { toSiteResponse } from './site-view';
import { findTimeZone } from './time-zone';

async function listFutureShifts(tx: Tx, siteId: string): Promise<Shift[]> {
  const rows = await selectShifts(tx.db)
    .where('shifts.siteId', '=', siteId)
    .where('shifts.status', 'in', ['open', 'full'])
    .where('shifts.startAt', '>', tx.now)
    .orderBy('shifts.startAt')
    .execute();
  return rows.map(toShift);
}

/** Applies `editedSite` to its future shifts. It runs before the site's row is updated. */
async function updateFutureShifts(tx: Tx, actorId: string, editedSite: Site): Promise<void> {
  const shiftIds = (await listFutureShifts(tx, editedSite.id)).map((shift) => shift.id);
  await lockRosters(tx, shiftIds);

  // Read again under the locks. The site's lock prevents new shifts, so every row here is locked.
  const shifts = await listFutureShifts(tx, editedSite.id);
  const edits = shifts.map((before) => ({ before, after: applyShiftPatch(before, {}, editedSite, tx.now) }));
  // The overlap constraint is checked per row, so consecutive shifts that move later are updated last first.
  if (edits.some(({ before, after }) => after.startAt > before.startAt)) edits.reverse();

  for (const { before, after } of edits) {
    await saveShiftEdit(tx, before, after);
    if (hasSiteMoved(before.site, after.site)) {
      const details = { siteName: editedSite.name };
      await recordHistory(tx, { action: 'site_moved', details, actorId, shiftId: after.id });
    }
  }
}

export function editSite(ctx: Context, actorId: string, siteId: string, patch: SitePatch): Promise<OpsSite> {
  const { isArchived, ...fields } = patch;
  return transactWithRosterRetry(ctx, async (tx) => {
    const before = await tx.db
      .selectFrom('sites')
      .selectAll()
      .where('id', '=', siteId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);

    const after = { ...before, ...fields };
    const hasNewCoordinates = after.lat !== before.lat || after.lng !== before.lng;
    if (hasNewCoordinates && !patch.timeZone) after.timeZone = findTimeZone(after);
    if (!isDeepStrictEqual(before, after)) await updateFutureShifts(tx, actorId, after);

    if (isArchived === true) after.archivedAt ??= tx.now;
    if (isArchived === false) after.archivedAt = null;
    await tx.db
      .updateTable('sites')
      .set({ ...fields, timeZone: after.timeZone, archivedAt: after.archivedAt })
      .where('id', '=', siteId)
      .execute();
    tx.signals.ops('ops-sites', 'ops-shifts');
    return toSiteResponse(after);
  });
}
