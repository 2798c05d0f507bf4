import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!found)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
