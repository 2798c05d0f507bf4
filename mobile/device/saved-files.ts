import { File, Paths } from 'expo-file-system';
import type { StateStorage } from 'zustand/middleware';

const fileOf = (name: string): File => new File(Paths.document, `${name}.json`);

/** One JSON file per store. Reads are synchronous, so the first frame already has the saved data. */
export const savedFiles: StateStorage = {
  getItem: (name) => (fileOf(name).exists ? fileOf(name).textSync() : null),
  setItem: (name, json) => fileOf(name).write(json),
  removeItem: (name) => fileOf(name).delete(),
};
