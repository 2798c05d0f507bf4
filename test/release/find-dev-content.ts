import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCAL_PUSH_TOKEN_PREFIX } from '../../dev/app/local-push-gateway';
import { DEV_APP_SECRET } from '../../dev/settings';
import { FAILING_PAYOUT_EMAIL } from '../../dev/stand-ins/payout-provider';
import { TEST_LOGINS } from '../../dev/test-logins';

/** String literals survive minification and Hermes compilation. */
const DEV_STRINGS = [
  ...Object.values(TEST_LOGINS).map((login) => login.contact),
  FAILING_PAYOUT_EMAIL,
  LOCAL_PUSH_TOKEN_PREFIX,
  DEV_APP_SECRET,
];

/** esbuild writes source paths relative to the output file, and Metro from the workspace root. */
const DEV_SOURCE_PATTERN = /^(\/|(\.\.\/)+)(dev|test|bench)\//;

function findInFile(path: string): string[] {
  const content = readFileSync(path);
  const matches = DEV_STRINGS.filter((text) => content.includes(text));
  if (path.endsWith('.map')) {
    const sources: string[] = JSON.parse(content.toString()).sources;
    matches.push(...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)));
  }
  return matches.map((match) => `${path} contains ${match}`);
}

/** Returns one line for each test login, stand-in or development module in a build. */
export function findDevContent(buildDirectory: string): string[] {
  const paths = readdirSync(buildDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  if (!paths.some((path) => /\.(js|hbc)$/.test(path)))
    throw new Error(`${buildDirectory} contains no bundle`);
  return paths.flatMap(findInFile);
}
