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

export function toUser(row: UserViewRow): User {
  const { ratingSum, ...shown } = row;
  return {
    ...shown,
    hasProfile: isProfileComplete(row),
    ratingAvg: averageRating({ ratingSum, ratingCount: row.ratingCount }),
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
