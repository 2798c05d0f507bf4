import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_QUALITY_PERCENT,
  sanitizeFileName,
  type DocumentContentType,
} from '@relevo/domain/documents';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cachePickedFile, deletePickedFile } from './document-cache';
import type { PickedFile } from './document-pickers';

/** A document on the device that is ready to upload. */
export interface LocalDocument {
  uri: string;
  blob: Blob;
  fileName: string;
  contentType: DocumentContentType;
  sizeBytes: number;
}

/** Replaces the image at `sourceUri` (HEIC, PNG or JPEG) with a scaled JPEG, and returns the new URI. */
async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE_PX) {
    const isLandscape = image.width > image.height;
    context.resize(isLandscape ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
    image.release();
    image = await context.renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY_PERCENT / 100 });
  image.release();
  context.release();
  deletePickedFile(sourceUri);
  return uri;
}

export async function prepareDocument(file: PickedFile, displayName: string): Promise<LocalDocument> {
  const contentType = file.isPdf ? 'application/pdf' : 'image/jpeg';
  const fileName = sanitizeFileName(displayName, contentType);
  const sourceUri = file.isPdf ? file.uri : await convertToJpeg(file.uri);
  const { uri, blob } = await cachePickedFile(sourceUri, fileName);
  return { uri, blob, fileName, contentType, sizeBytes: blob.size };
}
