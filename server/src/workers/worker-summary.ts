import type { WorkerSummary } from '@relevo/domain/api/user';
import { sql, type AliasedRawBuilder } from 'kysely';

/** Selects the `WorkerSummary` of the user whose id is in `userIdColumn`, as the column `worker`. */
export function selectWorkerSummary(
  userIdColumn: `${string}.${string}`,
): AliasedRawBuilder<WorkerSummary, 'worker'> {
  return sql<WorkerSummary>`(
    select json_build_object(
      'id', worker.id, 'authId', worker.auth_id, 'name', worker.name,
      'tier', worker.tier, 'reliability', worker.reliability
    )
    from users worker where worker.id = ${sql.ref(userIdColumn)}
  )`.as('worker');
}
