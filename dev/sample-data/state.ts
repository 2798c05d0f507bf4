import type { Db } from '@relevo/server/db/tables';
import { sql } from 'kysely';
import type { SiteDefinition } from './site-catalog';

// These tables are in the schema that marks a development database, so no migration contains them.

export interface TimelineState {
  firstStartedAt: Date;
  /** Every event up to this instant has been replayed. */
  replayedThrough: Date;
}

export async function createStateTables(db: Db): Promise<void> {
  await sql`
    create table if not exists relevo_dev.timeline (
      is_singleton boolean primary key default true,
      first_started_at timestamptz not null,
      replayed_through timestamptz not null default 'epoch'
    );
    create table if not exists relevo_dev.postcode_sites (definition jsonb primary key)`.execute(db);
}

export async function loadTimelineState(db: Db, now: Date): Promise<TimelineState> {
  await sql`insert into relevo_dev.timeline (first_started_at) values (${now}) on conflict do nothing`.execute(
    db,
  );
  const { rows } =
    await sql<TimelineState>`select first_started_at, replayed_through from relevo_dev.timeline`.execute(db);
  if (!rows[0]) throw new Error('relevo_dev.timeline has no row');
  return rows[0];
}

export async function saveReplayedThrough(db: Db, instant: Date): Promise<void> {
  await sql`update relevo_dev.timeline set replayed_through = ${instant}`.execute(db);
}

export async function savePostcodeSite(db: Db, site: SiteDefinition): Promise<void> {
  await sql`insert into relevo_dev.postcode_sites values (${JSON.stringify(site)}) on conflict do nothing`.execute(
    db,
  );
}

export async function listPostcodeSites(db: Db): Promise<SiteDefinition[]> {
  const { rows } = await sql<{
    definition: SiteDefinition;
  }>`select definition from relevo_dev.postcode_sites`.execute(db);
  return rows.map((row) => row.definition);
}
