import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { build, type BuildOptions } from 'esbuild';
import { beforeEach, expect, test } from 'vitest';
import { findDevContent } from './find-dev-content';

let outputDirectory: string;

beforeEach(() => {
  // Inside the project, as the real builds are, so that source map paths have the same form.
  mkdirSync('test-results', { recursive: true });
  outputDirectory = mkdtempSync('test-results/build-');
  return () => rmSync(outputDirectory, { recursive: true });
});

const buildBundle = (entryPoint: string, options: BuildOptions = {}) =>
  build({ entryPoints: [entryPoint], outdir: outputDirectory, minify: true, ...options });

test.each(['dev/test-logins.ts', 'dev/stand-ins/payout-provider.ts', 'dev/app/local-push-gateway.ts'])(
  'a minified bundle of %s is reported',
  async (entryPoint) => {
    await buildBundle(entryPoint);
    expect(findDevContent(outputDirectory)).not.toEqual([]);
  },
);

test('a development module without a known string is reported through the source map', async () => {
  await buildBundle('dev/stand-ins/senders.ts', { sourcemap: true });
  expect(findDevContent(outputDirectory)).toEqual([expect.stringContaining('dev/stand-ins/senders.ts')]);
});

test('a bundle of shipped code passes', async () => {
  await buildBundle('server/src/production.ts', { sourcemap: true });
  expect(findDevContent(outputDirectory)).toEqual([]);
});

test('a directory without a bundle fails the check', () => {
  expect(() => findDevContent(outputDirectory)).toThrow('contains no bundle');
});
