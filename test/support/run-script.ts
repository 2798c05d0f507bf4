import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Ends a script that a failed test left running. */
const PROCESS_TIMEOUT_MS = 300_000;

type Settings = Record<string, string | undefined>;

/** Starts a program with no Relevo setting but those in `settings`. */
export function startProcess(command: string, args: string[], settings: Settings) {
  const child = spawn(command, args, {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      NODE_OPTIONS: process.env.NODE_OPTIONS,
      TMPDIR: process.env.TMPDIR,
      USER: process.env.USER,
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: PROCESS_TIMEOUT_MS,
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, output: output.trim() }));
  return { child, result, getOutput: () => output };
}

export const startScript = (name: string, settings: Settings, ...args: string[]) =>
  startProcess('npm', ['run', '--silent', '--no-update-notifier', name, '--', ...args], settings);

export const runScript = (name: string, settings: Settings, ...args: string[]) =>
  startScript(name, settings, ...args).result;
