import { hash, randomBytes } from 'node:crypto';
import type { User } from '@relevo/domain/api/user';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@relevo/domain/time';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { createBatchLoader } from '../db/batch-loader';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { toUser, USER_COLUMNS, type UserViewRow } from '../profile/user-view';

export const WORKER_IDLE_MS = 30 * DAY_MS;
export const OPS_IDLE_MS = 12 * HOUR_MS;
/** A session's last use is written this rarely, so that reads stay reads. */
const TOUCH_EVERY_MS = 5 * MINUTE_MS;

export interface Viewer {
  user: User;
  sessionId: string;
  /** When the code for this token was entered. */
  signedInAt: Date;
}

export const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

interface SessionRow extends UserViewRow {
  tokenHash: Buffer;
  sessionId: string;
  signedInAt: Date;
  lastSeenAt: Date;
}

// The subquery hides the array's length from the planner, so that it reuses one generic plan.
const selectSessions = prepared<[Buffer[]], SessionRow>(
  'sessions',
  `select ${USER_COLUMNS}, token_hash "tokenHash", sessions.id "sessionId",
     sessions.created_at "signedInAt", last_seen_at "lastSeenAt"
   from sessions join users on users.id = sessions.user_id
   where token_hash = any((select $1::bytea[])::bytea[])`,
);

async function readSessions(pool: Pool, tokenHashes: Buffer[]): Promise<(SessionRow | undefined)[]> {
  const rows = await selectSessions(pool, tokenHashes);
  const rowsByHash = new Map(rows.map((row) => [row.tokenHash.toString('hex'), row]));
  return tokenHashes.map((tokenHash) => rowsByHash.get(tokenHash.toString('hex')));
}

/** Concurrent requests share one query, which removes a round trip from each request in a burst. */
const loadSession = createBatchLoader(readSessions);

export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, createdAt: now, lastSeenAt: now })
    .execute();
  return token;
}

/** Never cached, so a sign-out or a change of `isOps` applies to the next call. */
async function findActiveSession({ pool, clock }: Context, token: string): Promise<SessionRow | null> {
  const session = await loadSession(pool, hashToken(token));
  if (!session) return null;
  const idleMs = clock.now().getTime() - session.lastSeenAt.getTime();
  return idleMs < (session.isOps ? OPS_IDLE_MS : WORKER_IDLE_MS) ? session : null;
}

function toViewer(session: SessionRow): Viewer {
  return { user: toUser(session), sessionId: session.sessionId, signedInAt: session.signedInAt };
}

/** Resolves `token` and restarts its session's idle timeout. */
export async function findViewer(ctx: Context, token: string): Promise<Viewer | null> {
  const session = await findActiveSession(ctx, token);
  if (!session) return null;
  const now = ctx.clock.now();
  if (now.getTime() - session.lastSeenAt.getTime() >= TOUCH_EVERY_MS) {
    await ctx.db
      .updateTable('sessions')
      .set({ lastSeenAt: now })
      .where('id', '=', session.sessionId)
      .execute();
  }
  return toViewer(session);
}

/** Resolves `token` for a socket, which must not keep an idle session alive. */
export async function findViewerWithoutRenewal(ctx: Context, token: string): Promise<Viewer | null> {
  const session = await findActiveSession(ctx, token);
  return session && toViewer(session);
}

export async function closeSession({ db, signals }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  signals.signedOut(sessionId);
}
