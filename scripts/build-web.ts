import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { EXPO_CLI, EXPO_ENV } from './expo';

const OUTPUT = 'mobile/dist';

execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
  cwd: 'mobile',
  env: EXPO_ENV,
  stdio: 'inherit',
});

// Compressed once here, so that the server only has to pick the right file.
for (const name of readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' })) {
  const file = join(OUTPUT, name);
  if (/\.(js|css|html|ttf)$/.test(name))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
