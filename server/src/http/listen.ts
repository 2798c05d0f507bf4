import type { FastifyInstance } from 'fastify';
import { errorCode, StartupError } from '../startup-error';

export interface ListenAddress {
  host: string;
  port: number;
}

/** Starts listening. An error names the setting to change, which is `settingPrefix` plus HOST or PORT. */
export async function startListening(
  app: Pick<FastifyInstance, 'listen'>,
  { host, port }: ListenAddress,
  settingPrefix = '',
): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    const code = errorCode(error);
    if (code === 'EADDRINUSE' || code === 'EACCES') {
      throw new StartupError(
        `Port ${port} is taken or not allowed. Stop what uses it, or set ${settingPrefix}PORT to a free one.`,
      );
    }
    if (code === 'EADDRNOTAVAIL' || code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
      throw new StartupError(`${settingPrefix}HOST ${host} is not an address of this machine.`);
    }
    throw error;
  }
}
