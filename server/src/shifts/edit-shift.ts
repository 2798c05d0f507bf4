import type { ShiftPatch } from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import { hasShiftChanged, toShiftTerms } from '@relevo/domain/shift-changes';
import { applyShiftPatch, createEditConflictError, findEditError } from '@relevo/domain/shift-edit';
import type { Context } from '../context';
import { recordHistory } from '../history/record';
import { assertSiteActive, lockSiteForShare } from '../sites/site-lock';
import { readOpsShift } from './read-ops-shift';
import { lockRosters, transactWithRosterRetry } from './roster-locks';
import { saveShiftEdit } from './save-shift-edit';
import { readShift } from './shift-view';

export function editShift(ctx: Context, actorId: string, shiftId: string, patch: ShiftPatch): Promise<Shift> {
  return transactWithRosterRetry(ctx, async (tx) => {
    // The current site needs no lock: an edit of that site locks this shift too.
    const targetSite = patch.siteId ? await lockSiteForShare(tx, patch.siteId) : undefined;
    await lockRosters(tx, [shiftId]);

    const before = await readOpsShift(tx.db, shiftId);
    const editError = findEditError(before, before.roster, tx.now);
    if (editError) throw editError;
    if (targetSite && targetSite.id !== before.siteId) assertSiteActive(targetSite);

    const after = applyShiftPatch(before, patch, targetSite ?? before.site, tx.now);
    // A repeated request changes nothing, so it succeeds although its `revision` is out of date.
    if (hasShiftChanged(before, after)) {
      if (patch.revision !== undefined && patch.revision !== before.revision) throw createEditConflictError();
      await saveShiftEdit(tx, before, after);
      const details = { before: toShiftTerms(before), after: toShiftTerms(after) };
      await recordHistory(tx, { action: 'shift_edited', details, actorId, shiftId });
    }
    return readShift(tx.db, shiftId);
  });
}
