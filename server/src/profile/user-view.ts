import type { User } from '@relevo/domain/api/user';
import { isProfileComplete } from '@relevo/domain/profile';
import { notFound } from '@relevo/domain/refusal';
import { averageRating } from '@relevo/domain/reputation';
import type { RoleId } from '@relevo/domain/roles';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { UserRow } from './tables';

export type UserViewRow = Omit<UserRow, 'anonymisedAt'> & { roleIds: RoleId[] };

/** Plain SQL, because the named statement that resolves every token selects it too. */
export const USER_COLUMNS = `
  users.id, auth_id "authId", is_ops "isOps", name, dob, postcode, town, lat, lng, radius_km "radiusKm",
  payout_email "payoutEmail", locale, week_mask "weekMask", shift_alerts "shiftAlerts", reliability, tier,
  rating_sum "ratingSum", rating_count "ratingCount", completed_count "completedCount",
  deletion_requested_at "deletionRequestedAt", users.created_at "createdAt",
  array(
    select role_id::text from verifications v where v.user_id = users.id and status = 'approved' order by v.role_id
  ) "roleIds"`;

/** Runs on every request. Listing the fields is several times faster than a rest and a spread. */
export function toUser(row: UserViewRow): User {
  return {
    id: row.id,
    authId: row.authId,
    isOps: row.isOps,
    name: row.name,
    dob: row.dob,
    postcode: row.postcode,
    town: row.town,
    lat: row.lat,
    lng: row.lng,
    radiusKm: row.radiusKm,
    payoutEmail: row.payoutEmail,
    locale: row.locale,
    weekMask: row.weekMask,
    shiftAlerts: row.shiftAlerts,
    reliability: row.reliability,
    tier: row.tier,
    ratingCount: row.ratingCount,
    completedCount: row.completedCount,
    roleIds: row.roleIds,
    hasProfile: isProfileComplete(row),
    ratingAvg: averageRating(row),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function readUser(db: Db, userId: string): Promise<User> {
  const { rows } =
    await sql<UserViewRow>`select ${sql.raw(USER_COLUMNS)} from users where id = ${userId}`.execute(db);
  if (!rows[0]) throw notFound();
  return toUser(rows[0]);
}
