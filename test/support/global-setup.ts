import { execFileSync } from 'node:child_process';

/** Tests that start a server process run the production build, so it must match the source. */
export default function buildServer() {
  execFileSync('npm', ['run', '--silent', 'build:server'], { stdio: 'inherit' });
}
