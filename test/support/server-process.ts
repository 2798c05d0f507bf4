import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { TEST_SECRET } from './world';

/** A mail server that hangs up on everyone, for tests that don't read mail. */
async function startDeafSmtp() {
  const server = createServer((socket) => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** The production build, in a process of its own and on the machine's clock. It sends no mail unless given SMTP_URL. */
export async function startServerProcess(databaseUrl: string, env: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: await startDeafSmtp(),
      MAIL_FROM: 'Relevo <hello@example.com>',
      APP_SECRET: TEST_SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    },
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(([code]) => reject(new Error(`The server stopped with ${code} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  return {
    url,
    logLines,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
