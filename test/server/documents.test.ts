import { MAX_DOCUMENT_BYTES } from '@relevo/domain/documents';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../support/server-test';
import { createImage, createPdf, requestVerification } from '../support/verification-fixtures';
import { createVerificationForm } from '../support/verification-form';
import type { World } from '../support/world';

async function uploadDocument(world: World, content: Buffer, fileName: string) {
  const worker = await world.addWorker({ roles: [] });
  const { status, body } = await requestVerification(worker, 'cleaner', [new File([content], fileName)]);
  return { worker, status, body };
}

describe('upload', () => {
  test('stores a PDF of exactly 5,242,880 bytes unchanged', async ({ world }) => {
    const pdf = createPdf('Resume', 5_242_880);
    const { worker, body } = await uploadDocument(world, pdf, 'resume.pdf');
    const download = await worker.get(body.documentUrls[0]);
    expect(pdf.equals(download.body)).toBe(true);
  });

  test('rejects a file one byte over the limit, by name', async ({ world }) => {
    const { body } = await uploadDocument(world, createPdf('Resume', MAX_DOCUMENT_BYTES + 1), 'resume.pdf');
    expect(body.fields.documents).toContain('"resume.pdf" is over 5 MB');
  });

  test('rejects a body over the total limit from its Content-Length', async ({ world }) => {
    const { body } = await uploadDocument(world, createPdf('Resume', 4 * MAX_DOCUMENT_BYTES), 'resume.pdf');
    expect(body.fields.documents).toBe('Send up to 3 documents of 5 MB or less each.');
  });

  test('rejects a fourth document', async ({ world }) => {
    const worker = await world.addWorker({ roles: [] });
    const documents = Array.from({ length: 4 }, () => new File([createPdf()], 'card.pdf'));
    const { body } = await requestVerification(worker, 'cleaner', documents);
    expect(body.fields.documents).toContain('up to 3 documents');
  });

  test('detects the type from the content, not the extension', async ({ world }) => {
    const { body } = await uploadDocument(world, await createImage().jpeg().toBuffer(), 'card.pdf');
    expect(body.documents).toMatchObject([{ fileName: 'card.jpg', contentType: 'image/jpeg' }]);
  });

  test.for([
    { kind: 'an HTML file', content: Buffer.from('<html></html>'), expected: 'is not a PDF' },
    { kind: 'an empty file', content: Buffer.alloc(0), expected: 'is not a PDF' },
    { kind: 'a truncated ZIP file', content: Buffer.from('PK\x03\x04\x14\0'), expected: 'is not a PDF' },
  ])('rejects $kind named card.pdf', async ({ content, expected }, { world }) => {
    const { body } = await uploadDocument(world, content, 'card.pdf');
    expect(body.fields.documents).toContain(expected);
  });

  test('rejects a truncated JPEG', async ({ world }) => {
    const photo = await createImage().jpeg().toBuffer();
    const { body } = await uploadDocument(world, photo.subarray(0, photo.length / 2), 'card.jpg');
    expect(body.fields.documents).toContain("can't read");
  });

  test('rejects a JPEG whose header declares 900 megapixels', async ({ world }) => {
    const photo = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(30_000, frameHeaderOffset + 5);
    photo.writeUInt16BE(30_000, frameHeaderOffset + 7);
    const { body } = await uploadDocument(world, photo, 'card.jpg');
    expect(body.fields.documents).toContain('megapixels');
  });

  test.for([20, 300])(
    'rejects a multipart body missing its last %d bytes',
    async (missingByteCount, { world }) => {
      const worker = await world.addWorker({ roles: [] });
      const encodedForm = new Response(
        createVerificationForm('cleaner', [new File([createPdf()], 'card.pdf')]),
      );
      const response = await fetch(`${world.url}/verifications`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${worker.token}`,
          'content-type': encodedForm.headers.get('content-type')!,
        },
        body: (await encodedForm.arrayBuffer()).slice(0, -missingByteCount),
      });
      expect(response.status).toBe(400);
    },
  );

  test('rejects a JSON body', async ({ world }) => {
    const worker = await world.addWorker({ roles: [] });
    expect((await worker.post('/verifications', { roleId: 'cleaner' })).status).toBe(400);
  });

  test('rotates a photo by its EXIF orientation', async ({ world }) => {
    const photo = await createImage(1200, 800).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { worker, body } = await uploadDocument(world, photo, 'card.jpg');
    const download = await worker.get(body.documentUrls[0]);
    expect(await sharp(download.body).metadata()).toMatchObject({ width: 800, height: 1200 });
  });

  test("removes a photo's GPS tags", async ({ world }) => {
    const photo = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 53/1 9/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const { worker, body } = await uploadDocument(world, photo, 'card.jpg');
    const download = await worker.get(body.documentUrls[0]);
    expect((await sharp(download.body).metadata()).exif).toBeUndefined();
  });

  test("decodes the percent-encoded file name that Expo's fetch sends", async ({ world }) => {
    const { body } = await uploadDocument(world, createPdf(), encodeURIComponent('Mi currículum.pdf'));
    expect(body.documents[0].fileName).toBe('Mi currículum.pdf');
  });
});

describe('GET /documents/:id', () => {
  test('sends an attachment with a sanitized name that is neither sniffed nor cached', async ({ world }) => {
    const { worker, body } = await uploadDocument(world, createPdf(), '../<b>"año"\r\n.html');
    const { headers } = await worker.get(body.documentUrls[0]);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': "attachment; filename*=UTF-8''b%20a%C3%B1o.pdf",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('returns 404 to another worker', async ({ world }) => {
    const { body } = await uploadDocument(world, createPdf(), 'card.pdf');
    const otherWorker = await world.addWorker();
    expect((await otherWorker.get(body.documentUrls[0])).status).toBe(404);
  });

  test('records access by operations but not by the owner', async ({ world }) => {
    const { worker, body } = await uploadDocument(world, createPdf(), 'card.pdf');
    const ops = await world.addOps();
    await worker.get(body.documentUrls[0]);
    await ops.get(body.documentUrls[0]);
    expect(await world.db.selectFrom('history').selectAll().execute()).toMatchObject([
      { action: 'document_opened', actorId: ops.id, workerId: worker.id },
    ]);
  });
});
