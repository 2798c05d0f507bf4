import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Download } from '@/services/download';

const getCacheDirectory = (): Directory => new Directory(Paths.cache, 'documents');

/** Each file gets its own subdirectory, so two documents can share a `fileName`. */
function allocateFile(fileName: string): File {
  const directory = new Directory(getCacheDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** Moves a picker's temporary file into the cache. `blob` is a FormData part named `fileName`. */
export async function cachePickedFile(
  sourceUri: string,
  fileName: string,
): Promise<{ uri: string; blob: Blob }> {
  const file = allocateFile(fileName);
  await new File(sourceUri).move(file);
  return { uri: file.uri, blob: file };
}

export function deletePickedFile(uri: string): void {
  new File(uri).delete();
}

/** Returns the local URI of the cached file. */
export function cacheDownload(fileName: string, { bytes }: Download): string {
  const file = allocateFile(fileName);
  file.write(bytes);
  return file.uri;
}

export function clearDocumentCache(): void {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
}
