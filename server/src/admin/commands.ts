import { z } from 'zod';
import { clearContact } from '../auth/contact-guard';
import { contactKeyOf } from '../auth/keyed-hash';
import { dbOn } from '../db/connect';
import { migrate } from '../db/migrate';
import { withDatabase } from '../db/one-off';
import type { Db } from '../db/tables';
import { systemClock } from '../providers';
import { appSecret, databaseUrl, readSettings } from '../settings';
import { StartupError } from '../startup-error';
import { disconnectUserSockets } from './disconnect-sockets';

// Each command takes a normalized contact and returns the line to print.

const databaseSettings = z.object({ DATABASE_URL: databaseUrl });
const unlockSettings = databaseSettings.extend({ APP_SECRET: appSecret });

async function withMigratedDatabase<Result>(
  url: string,
  query: (db: Db) => Promise<Result>,
): Promise<Result> {
  await migrate(url);
  return withDatabase(url, (pool) => query(dbOn(pool)));
}

export async function grantOps(contact: string): Promise<string> {
  const { DATABASE_URL } = readSettings(databaseSettings);
  const user = await withMigratedDatabase(DATABASE_URL, (db) =>
    db
      .insertInto('users')
      .values({ authId: contact, isOps: true, createdAt: systemClock.now() })
      .onConflict((conflict) => conflict.column('authId').doUpdateSet({ isOps: true }))
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  await disconnectUserSockets(DATABASE_URL, user.id);
  return `${contact} is an operations account.`;
}

export async function revokeOps(contact: string): Promise<string> {
  const { DATABASE_URL } = readSettings(databaseSettings);
  const user = await withMigratedDatabase(DATABASE_URL, (db) =>
    db
      .updateTable('users')
      .set({ isOps: false })
      .where('authId', '=', contact)
      .returning('id')
      .executeTakeFirst(),
  );
  if (!user) throw new StartupError(`No account has the contact ${contact}.`);
  await disconnectUserSockets(DATABASE_URL, user.id);
  return `${contact} is not an operations account.`;
}

export async function unlockContact(contact: string): Promise<string> {
  const { DATABASE_URL, APP_SECRET } = readSettings(unlockSettings);
  const contactKey = contactKeyOf(APP_SECRET, contact);
  return withMigratedDatabase(DATABASE_URL, async (db) => {
    const guard = await db
      .selectFrom('signInGuards')
      .select('lockedUntil')
      .where('contactKey', '=', contactKey)
      .executeTakeFirst();
    if (!guard?.lockedUntil) return `${contact} has no sign-in lock under this APP_SECRET.`;
    await clearContact(db, contactKey);
    return `${contact} is unlocked and can request a new code.`;
  });
}
