import { shareAsync } from 'expo-sharing';
import type { Download } from '@/services/download';
import { cacheDownload } from './document-cache';

/** Opens the system share sheet with `download` as a file named `fileName`. */
export async function shareFile(fileName: string, download: Download): Promise<void> {
  await shareAsync(cacheDownload(fileName, download), { mimeType: download.contentType });
}
