import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: { id: Generated<string>; tokenHash: Buffer; userId: string; createdAt: Date; lastSeenAt: Date };
  signInGuards: {
    contactKey: Buffer;
    failures: Generated<number>;
    locks: Generated<number>;
    lockedUntil: Date | null;
    updatedAt: Date;
  };
  signInCodes: { id: Generated<string>; contactKey: Buffer; codeHash: Buffer; createdAt: Date };
  signInWindows: { key: Buffer; startedAt: Date; calls: number };
}
