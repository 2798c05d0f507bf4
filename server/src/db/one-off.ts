import type { Pool } from 'pg';
import { errorCode, StartupError } from '../startup-error';
import { closePool, openPool } from './connect';

function adviceFor(error: unknown, url: string): string | undefined {
  const { host, username, pathname } = new URL(url);
  const [role, database] = [decodeURIComponent(username), decodeURIComponent(pathname.slice(1))];
  const orSetUrl = 'or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE';
  const asAdmin = (statement: string): string => `sudo -u postgres psql -c "${statement}"`;
  const message = error instanceof Error ? error.message : '';
  const code = errorCode(error);

  if (/^E[A-Z_]+$/.test(code ?? '') || /timeout|terminated/i.test(message)) {
    return `PostgreSQL does not answer at ${host}.\nStart it (sudo service postgresql start, or brew services start postgresql), ${orSetUrl}`;
  }
  if (code === '28P01' || message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused the password of "${role}" in DATABASE_URL, or has no such role.\nSet it with ${asAdmin(`alter role ${role} password 'PASSWORD'`)}, ${orSetUrl}`;
  }
  if (code === '28000') {
    return `PostgreSQL at ${host} does not let the role "${role}" in: ${message}.\nMake it with ${asAdmin(`create role ${role} login createdb password 'PASSWORD'`)}, ${orSetUrl}`;
  }
  if (code === '3D000') {
    return `PostgreSQL at ${host} has no database "${database}".\nMake it with ${asAdmin(`create database ${database} owner ${role}`)}, ${orSetUrl}`;
  }
  if (code === '42501') {
    const grant = /create database/.test(message)
      ? `alter role ${role} createdb`
      : `alter database ${database} owner to ${role}`;
    return `PostgreSQL told the role "${role}": ${message}.\nAllow it with ${asAdmin(grant)}, ${orSetUrl}`;
  }
  return undefined;
}

/** Runs start-up or command-line work on a pool of its own, and turns the usual failures into their fix. */
export async function withDatabase<Result>(
  url: string,
  work: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = openPool(url, 2, (error) => console.error(`PostgreSQL connection lost: ${error.message}`));
  try {
    return await work(pool);
  } catch (error) {
    const advice = adviceFor(error, url);
    throw advice ? new StartupError(advice, { cause: error }) : error;
  } finally {
    await closePool(pool);
  }
}
