import {
  formatUnreadableMessage,
  formatUnsupportedTypeMessage,
  MAX_PHOTO_EDGE_PX,
  PHOTO_QUALITY_PERCENT,
  sanitizeFileName,
  type DocumentContentType,
} from '@relevo/domain/documents';
import { invalid, type Refusal } from '@relevo/domain/refusal';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

/** Checked against the header before decoding, which takes about 4 MB per megapixel for a progressive JPEG. */
const MAX_INPUT_MEGAPIXELS = 25;

// Each photo is processed once, so the libvips operation cache would only retain memory.
sharp.cache(false);

export interface NormalizedDocument {
  fileName: string;
  contentType: DocumentContentType;
  content: Buffer;
}

function toPhotoError(error: unknown, fileName: string): Refusal {
  if (error instanceof Error && error.message.includes('exceeds pixel limit')) {
    return invalid({
      documents: {
        en: `"${fileName}" is over ${MAX_INPUT_MEGAPIXELS} megapixels. Use a smaller photo.`,
        es: `"${fileName}" tiene más de ${MAX_INPUT_MEGAPIXELS} megapíxeles. Usa una foto más pequeña.`,
      },
    });
  }
  return invalid({ documents: formatUnreadableMessage(fileName) });
}

/** Applies the EXIF orientation. sharp's output has no metadata, which removes GPS tags. */
async function reencodePhoto(content: Buffer, fileName: string): Promise<Buffer> {
  try {
    // The default `failOn: 'warning'` rejects readable JPEGs that some phone cameras write.
    return await sharp(content, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000, failOn: 'error' })
      .autoOrient()
      .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: PHOTO_QUALITY_PERCENT })
      .toBuffer();
  } catch (error) {
    throw toPhotoError(error, fileName);
  }
}

/** Detects the type of `file` from its content and returns it ready to store. Throws 400 if it is unusable. */
export async function normalizeDocument(file: File): Promise<NormalizedDocument> {
  const content = Buffer.from(await file.arrayBuffer());
  const contentType = (await fileTypeFromBuffer(content))?.mime;
  if (contentType !== 'application/pdf' && contentType !== 'image/jpeg') {
    throw invalid({ documents: formatUnsupportedTypeMessage(file.name) });
  }

  const fileName = sanitizeFileName(file.name, contentType);
  if (contentType === 'image/jpeg') {
    return { fileName, contentType, content: await reencodePhoto(content, file.name) };
  }
  return { fileName, contentType, content };
}
