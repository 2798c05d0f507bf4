import type { Download } from '@/services/download';

const objectUrls = new Set<string>();

export async function cachePickedFile(
  sourceUri: string,
  fileName: string,
): Promise<{ uri: string; blob: Blob }> {
  objectUrls.add(sourceUri);
  const response = await fetch(sourceUri);
  const content = await response.blob();
  return { uri: sourceUri, blob: new File([content], fileName, { type: content.type }) };
}

export function deletePickedFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function cacheDownload(fileName: string, { bytes, contentType }: Download): string {
  const objectUrl = URL.createObjectURL(new File([bytes], fileName, { type: contentType }));
  objectUrls.add(objectUrl);
  return objectUrl;
}

export function clearDocumentCache(): void {
  for (const objectUrl of objectUrls) URL.revokeObjectURL(objectUrl);
  objectUrls.clear();
}
