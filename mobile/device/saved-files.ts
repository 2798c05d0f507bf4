import { File, Paths } from 'expo-file-system';
import type { StateStorage } from 'zustand/middleware';

const getFile = (name: string): File => new File(Paths.document, `${name}.json`);

function writeFile(name: string, json: string): void {
  try {
    // `write` truncates its file first, so an interrupted write in place would lose the previous state.
    const temporaryFile = getFile(`${name}.tmp`);
    temporaryFile.write(json);
    temporaryFile.moveSync(getFile(name), { overwrite: true });
  } catch (error) {
    // This runs inside `setState`. With the device's storage full, the state must still change in memory.
    console.warn(`Could not persist ${name}`, error);
  }
}

/** One JSON file per store. Reads are synchronous, so the first frame already has the saved data. */
export const savedFiles: StateStorage = {
  getItem: (name) => (getFile(name).exists ? getFile(name).textSync() : null),
  setItem: writeFile,
  removeItem: (name) => getFile(name).delete(),
};
