import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Download } from '@/services/client';

const folder = (): Directory => new Directory(Paths.cache, 'handed-over');

/** Offers a file to the other apps on the phone: a calendar, a PDF reader, a spreadsheet. */
export async function handOverFile(name: string, { bytes, contentType }: Download): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType });
}

export function forgetHandedOverFiles(): void {
  if (folder().exists) folder().delete();
}
