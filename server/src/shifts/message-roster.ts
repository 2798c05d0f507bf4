import type { RosterMessageResult } from '@relevo/domain/api/ops-shifts';
import { Refusal } from '@relevo/domain/refusal';
import { isBookingActive } from '@relevo/domain/shift-edit';
import { labelOf } from '@relevo/domain/shift-label';
import { epochMs, MINUTE_MS, shifted } from '@relevo/domain/time';
import { lockShifts } from '../bookings/locks';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { notifyMany } from '../notices/notify';
import { listRoster } from './roster';
import { readShift } from './shift-view';

const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

const createNoRecipientsError = (): Refusal =>
  new Refusal(409, 'no_recipients', {
    en: 'Nobody is booked on this shift right now.',
    es: 'Nadie tiene reservado este turno en este momento.',
  });

/** Returns when `message` was last sent to this shift, if that was within `DUPLICATE_WINDOW_MS`. */
async function findRecentSendTime(tx: Tx, shiftId: string, message: string): Promise<Date | undefined> {
  const entry = await tx.db
    .selectFrom('history')
    .select('createdAt')
    .where('shiftId', '=', shiftId)
    .where('action', '=', 'shift_messaged')
    .where('note', '=', message)
    .where('createdAt', '>', shifted(tx.now, -DUPLICATE_WINDOW_MS))
    .orderBy('seq', 'desc')
    .executeTakeFirst();
  return entry?.createdAt;
}

/** Sends `message` to every booked or checked-in worker. A repeat reaches only those who booked since. */
export function sendRosterMessage(
  ctx: Context,
  actorId: string,
  shiftId: string,
  message: string,
): Promise<RosterMessageResult> {
  return transact(ctx, async (tx) => {
    // No booking is written, so the workers' locks are not needed.
    await lockShifts(tx, [shiftId]);
    const shift = await readShift(tx.db, shiftId);
    const roster = (await listRoster(tx.db, shiftId)).filter(isBookingActive);
    if (roster.length === 0) throw createNoRecipientsError();

    const lastSentAt = await findRecentSendTime(tx, shiftId, message);
    const recipients = roster.filter((entry) => !lastSentAt || epochMs(entry.bookedAt) > epochMs(lastSentAt));
    if (recipients.length > 0) {
      await notifyMany(
        tx,
        recipients.map(({ id, userId }) => ({
          userId,
          kind: 'shift_message',
          values: { bookingId: id, shift: labelOf(shift), message },
        })),
      );
      const details = { recipients: recipients.length };
      await recordHistory(tx, { action: 'shift_messaged', details, actorId, shiftId, note: message });
    }
    return { recipientCount: roster.length };
  });
}
