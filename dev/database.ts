import { withDatabase } from '@relevo/server/db/one-off';
import { readSettings } from '@relevo/server/settings';
import pg from 'pg';
import { databaseSettings } from './settings';

export const getLocalDatabaseUrl = (): string => readSettings(databaseSettings).DATABASE_URL;

/** The address of another database on the same server. */
export const siblingUrl = (url: string, database: string): string =>
  Object.assign(new URL(url), { pathname: database }).href;

export const getDatabaseName = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export const createDatabaseIfMissing = (url: string): Promise<void> =>
  withDatabase(siblingUrl(url, 'postgres'), async (pool) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [
      getDatabaseName(url),
    ]);
    if (rowCount !== 0) return;
    // A cluster that was initialised without a locale defaults to SQL_ASCII.
    const name = pg.escapeIdentifier(getDatabaseName(url));
    await pool.query(`create database ${name} template template0 encoding 'UTF8'`);
  });

export const dropDatabase = (url: string): Promise<void> =>
  withDatabase(siblingUrl(url, 'postgres'), async (pool) => {
    await pool.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(url))} with (force)`);
  });
