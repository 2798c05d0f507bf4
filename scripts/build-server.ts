import { build } from 'esbuild';
import domain from '../domain/package.json';
import server from '../server/package.json';

// Our own TypeScript is bundled, `domain` included. Libraries load from node_modules.
await build({
  entryPoints: ['server/src/main.ts'],
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys({ ...domain.dependencies, ...server.dependencies }).filter(
    (name) => name !== domain.name,
  ),
});
