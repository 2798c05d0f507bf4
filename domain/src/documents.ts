import type { Wording } from './wording';

export const MAX_DOCUMENT_COUNT = 3;
export const MAX_DOCUMENT_BYTES = 5 * 1024 * 1024;
/** At this size and quality a letter-size page is legible and its JPEG fits in `MAX_DOCUMENT_BYTES`. */
export const MAX_PHOTO_EDGE_PX = 2400;
export const PHOTO_QUALITY_PERCENT = 80;

export const DOCUMENT_CONTENT_TYPES = ['application/pdf', 'image/jpeg'] as const;
export type DocumentContentType = (typeof DOCUMENT_CONTENT_TYPES)[number];

const FILE_EXTENSIONS: Record<DocumentContentType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
};
/** Counted in code points, so that the UTF-8 name stays under the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name that is safe in a header and on disk, with the extension of `contentType`. */
export function sanitizeFileName(fileName: string, contentType: DocumentContentType): string {
  const withoutDirectory = fileName.split(/[/\\]/).pop() ?? '';
  const withoutExtension = withoutDirectory.replace(/\.[a-z]{2,5}$/i, '');
  const safeCharacters = withoutExtension.replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ').trim();
  const baseName = [...safeCharacters].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${baseName || 'document'}.${FILE_EXTENSIONS[contentType]}`;
}

export const TOO_MANY_DOCUMENTS_MESSAGE: Wording = {
  en: `A request can have up to ${MAX_DOCUMENT_COUNT} documents.`,
  es: `Una solicitud puede tener hasta ${MAX_DOCUMENT_COUNT} documentos.`,
};

export const formatTooLargeMessage = (fileName: string): Wording => ({
  en: `"${fileName}" is over 5 MB. Use a smaller file, or take a photo of the page.`,
  es: `"${fileName}" pesa más de 5 MB. Usa un archivo más pequeño o tómale una foto a la página.`,
});

export const formatUnsupportedTypeMessage = (fileName: string): Wording => ({
  en: `"${fileName}" is not a PDF or a JPG photo.`,
  es: `"${fileName}" no es un PDF ni una foto JPG.`,
});

export const formatUnreadableMessage = (fileName: string): Wording => ({
  en: `We can't read "${fileName}". Save it again as a PDF or JPG, or take a new photo.`,
  es: `No podemos leer "${fileName}". Guárdalo de nuevo como PDF o JPG, o toma otra foto.`,
});
