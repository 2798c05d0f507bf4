import { build } from 'esbuild';
import domain from '../domain/package.json';
import server from '../server/package.json';

/** Bundles our own TypeScript, `domain` included. Libraries load from node_modules. */
export async function bundleServer(
  entryPoints: string[],
  outputDirectory: string,
  extraLibraries: string[] = [],
): Promise<void> {
  const libraries = Object.keys({ ...domain.dependencies, ...server.dependencies });
  await build({
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: [...libraries.filter((name) => name !== domain.name), ...extraLibraries],
  });
}
