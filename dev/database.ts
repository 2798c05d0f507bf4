import { withDatabase } from '@relevo/server/db/one-off';
import { databaseUrl, readSettings } from '@relevo/server/settings';
import pg from 'pg';
import { z } from 'zod';

const localSettings = z.object({
  DATABASE_URL: databaseUrl.default('postgres://postgres:postgres@localhost:5432/relevo_dev'),
});

export const localDatabaseUrl = (): string => readSettings(localSettings).DATABASE_URL;

/** The address of another database on the same server. */
export const siblingUrl = (url: string, database: string): string =>
  Object.assign(new URL(url), { pathname: database }).href;

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export const createDatabaseIfMissing = (url: string): Promise<void> =>
  withDatabase(siblingUrl(url, 'postgres'), async (pool) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [nameOf(url)]);
    if (rowCount === 0) await pool.query(`create database ${pg.escapeIdentifier(nameOf(url))}`);
  });

export const dropDatabase = (url: string): Promise<void> =>
  withDatabase(siblingUrl(url, 'postgres'), async (pool) => {
    await pool.query(`drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`);
  });
