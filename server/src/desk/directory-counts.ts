import type { DirectoryCounts } from '@relevo/domain/api/ops-today';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { selectCappedCount } from './capped-count';

export function readDirectoryCounts(db: Db): Promise<DirectoryCounts> {
  return db
    .selectNoFrom([
      selectCappedCount('users', sql`name is not null`).as('workerCount'),
      selectCappedCount('sites', sql`archived_at is null`).as('siteCount'),
    ])
    .executeTakeFirstOrThrow();
}
