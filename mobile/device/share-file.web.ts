import type { Download } from '@/services/download';
import { cacheDownload } from './document-cache';

/** Saves `download` as `fileName`, because many desktop browsers have no share sheet. */
export async function shareFile(fileName: string, download: Download): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = cacheDownload(fileName, download);
  anchor.download = fileName;
  anchor.click();
}
