import { unescape } from 'node:querystring';
import type { MultipartFile } from '@fastify/multipart';
import {
  formatTooLargeMessage,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_COUNT,
  TOO_MANY_DOCUMENTS_MESSAGE,
} from '@relevo/domain/documents';
import { invalid, Refusal } from '@relevo/domain/refusal';
import type { FastifyRequest } from 'fastify';
import { errorCode } from '../startup-error';

const UPLOAD_LIMITS = { fileSize: MAX_DOCUMENT_BYTES, files: MAX_DOCUMENT_COUNT, fields: 8, fieldSize: 4096 };
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_UPLOAD_BYTES = MAX_DOCUMENT_COUNT * MAX_DOCUMENT_BYTES + MAX_FORM_OVERHEAD_BYTES;

async function readFilePart(part: MultipartFile): Promise<File> {
  // Expo's fetch percent-encodes the file name. An application/octet-stream part may have none.
  const fileName = unescape(part.filename ?? '');
  const content = await part.toBuffer();
  if (part.file.truncated) throw invalid({ documents: formatTooLargeMessage(fileName) });
  return new File([content], fileName);
}

function parseAnswers(value: unknown): unknown {
  // The multipart plugin has already parsed a part whose content type is application/json.
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(value);
  } catch {
    throw invalid({ answers: { en: 'This is not valid JSON.', es: 'Esto no es JSON válido.' } });
  }
}

function toUploadError(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (errorCode(error) === 'FST_FILES_LIMIT') return invalid({ documents: TOO_MANY_DOCUMENTS_MESSAGE });
  return new Refusal(400, 'invalid', {
    en: "The upload was incomplete or wasn't a valid form. Send it again.",
    es: 'El envío llegó incompleto o no era un formulario válido. Envíalo de nuevo.',
  });
}

/** A `preValidation` hook that reads the multipart stream into `request.body`. */
export async function parseVerificationUpload(request: FastifyRequest): Promise<void> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
    throw invalid({
      documents: {
        en: `Send up to ${MAX_DOCUMENT_COUNT} documents of 5 MB or less each.`,
        es: `Envía hasta ${MAX_DOCUMENT_COUNT} documentos de 5 MB o menos cada uno.`,
      },
    });
  }

  const fields = new Map<string, unknown>();
  const documents: unknown[] = [];
  try {
    for await (const part of request.parts({ limits: UPLOAD_LIMITS })) {
      if (part.type === 'file') documents.push(await readFilePart(part));
      // Kept so that the schema rejects it; otherwise the request would be saved without the document.
      else if (part.fieldname === 'documents') documents.push(part.value);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    throw toUploadError(error);
  }
  request.body = { roleId: fields.get('roleId'), answers: parseAnswers(fields.get('answers')), documents };
}
