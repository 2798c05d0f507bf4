import type { User } from '@relevo/domain/api/user';
import { listCellsAround } from '@relevo/domain/geo';
import { meetsTier, TIERS } from '@relevo/domain/reputation';
import type { Viewer } from '../auth/sessions';
import { rooms } from './signals';

/** Anyone can sign up, so an account with no verified role receives no area's pulses. */
function listFeedCells({ lat, lng, radiusKm, roleIds }: User): number[] {
  if (lat === null || lng === null || roleIds.length === 0) return [];
  return listCellsAround({ lat, lng }, radiusKm);
}

export function listAllowedRooms({ user, sessionId }: Viewer, followedShiftIds: string[]): string[] {
  const allowedRooms = [rooms.holder(user.id), rooms.holder(sessionId)];
  if (user.isOps) allowedRooms.push(rooms.ops);
  const cells = listFeedCells(user);
  for (const minTier of TIERS) {
    if (!meetsTier(user.tier, minTier)) continue;
    for (const cell of cells) allowedRooms.push(rooms.cell(cell, minTier));
    for (const shiftId of followedShiftIds) allowedRooms.push(rooms.shift(shiftId, minTier));
  }
  return allowedRooms;
}
