import type { RoleId } from '@relevo/domain/roles';
import sharp from 'sharp';
import type { Person } from './seed';
import { createVerificationForm } from './verification-form';

/** A one-page PDF that shows `text`, padded with spaces to `sizeBytes` when that is given. */
export function createPdf(text = 'Alcohol service certificate', sizeBytes = 0) {
  const stream = `BT /F1 24 Tf 72 700 Td (${text}) Tj ET`;
  const source = [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>> endobj',
    `4 0 obj <</Length ${stream.length}>> stream\n${stream}\nendstream endobj`,
    '5 0 obj <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n');
  return Buffer.from(source.padEnd(sizeBytes));
}

/** A sharp pipeline for a certificate-like image. The caller chooses the format and metadata. */
export function createImage(width = 1200, height = 800) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 600 400" preserveAspectRatio="none">
    <rect width="600" height="400" fill="ivory"/>
    <rect x="20" y="20" width="560" height="360" fill="none" stroke="darkgoldenrod" stroke-width="6"/>
    <text x="300" y="150" font-size="32" text-anchor="middle">Alcohol Service Certificate</text>
    <text x="300" y="240" font-size="44" text-anchor="middle">Ana Rivera</text>
  </svg>`;
  return sharp(Buffer.from(svg));
}

export function requestVerification(worker: Person, roleId: RoleId, documents: File[] = []) {
  return worker.post('/verifications', createVerificationForm(roleId, documents));
}

export function approveVerification(ops: Person, verificationId: string) {
  return ops.post(`/ops/verifications/${verificationId}/decision`, { decision: 'approved' });
}

export function rejectVerification(ops: Person, verificationId: string, reason?: string) {
  return ops.post(`/ops/verifications/${verificationId}/decision`, { decision: 'rejected', reason });
}
