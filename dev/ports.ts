import { once } from 'node:events';
import { createServer } from 'node:net';
import { errorCode, StartupError } from '@relevo/server/startup-error';
import type { DevSettings } from './settings';

const PORT_SETTINGS = ['PORT', 'APP_PORT', 'INBOX_PORT'] as const;
/** `undefined` is every interface. macOS allows that bind even while another process holds the loopback port. */
const BIND_HOSTS = [undefined, '127.0.0.1'];

async function isPortFree(port: number): Promise<boolean> {
  for (const host of BIND_HOSTS) {
    const server = createServer().listen({ port, host });
    try {
      await once(server, 'listening');
    } catch (error) {
      if (errorCode(error) === 'EADDRINUSE' || errorCode(error) === 'EACCES') return false;
      throw error;
    }
    await once(server.close(), 'close');
  }
  return true;
}

async function findFreePortAfter(port: number): Promise<number> {
  let candidate = port + 1;
  while (!(await isPortFree(candidate))) candidate++;
  return candidate;
}

/** Throws one error that names every unavailable port and a command that avoids them. */
export async function assertPortsFree(settings: DevSettings): Promise<void> {
  const ports = PORT_SETTINGS.map((name) => settings[name]);
  if (new Set(ports).size < ports.length) {
    throw new StartupError(`${PORT_SETTINGS.join(', ')} must all differ, but they are ${ports.join(', ')}.`);
  }

  const problems: string[] = [];
  const overrides: string[] = [];
  for (const name of PORT_SETTINGS) {
    if (await isPortFree(settings[name])) continue;
    problems.push(`Port ${settings[name]} (${name}) is in use or not allowed.`);
    overrides.push(`${name}=${await findFreePortAfter(settings[name])}`);
  }
  if (problems.length > 0) {
    throw new StartupError(
      `${problems.join(' ')}\nStop the other process, or run: ${overrides.join(' ')} npm run dev`,
    );
  }
}
