import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

type Settings = Record<string, string | undefined>;

/** Starts a program with no setting but those in `settings`, and stops it when the test ends. */
export function startProcess(command: string, args: string[], settings: Settings) {
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, HOME: process.env.HOME, TMPDIR: process.env.TMPDIR, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, output: output.trim() }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });
  return { child, result, getOutput: () => output };
}

export const startScript = (name: string, settings: Settings, ...args: string[]) =>
  startProcess('npm', ['run', '--silent', '--no-update-notifier', name, '--', ...args], settings);

export const runScript = (name: string, settings: Settings, ...args: string[]) =>
  startScript(name, settings, ...args).result;

export async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    release: async () => void (await once(server.close(), 'close')),
  };
}

export async function findFreePort() {
  const { port, release } = await occupyPort();
  await release();
  return port;
}
