import { MAX_DOCUMENT_BYTES } from '@relevo/domain/documents';
import sharp from 'sharp';
import { createImage, requestVerification } from '../support/verification-fixtures';
import { button, expect, field, shown, test } from './support/fixtures';
import { answerAllQuestions, attachFiles, createPdfPayload } from './support/profile-actions';

test('acceptance 3: a request with two PDFs is pending, then verified without a refresh', async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  await openAs(await world.addWorker({ roles: [] }), '/app/roles');
  await button(page, /^Bartender/).click();
  await answerAllQuestions(page, 'Yes');
  await attachFiles(page, 'Add PDF', [createPdfPayload('certificate.pdf'), createPdfPayload('resume.pdf')]);
  await expect(shown(page, 'resume.pdf')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(button(page, /^Bartender/)).toContainText('Pending');

  const opsPage = await openAs(await world.addOps(), '/app/ops/verify', await newDevice());
  await button(opsPage, /Ana Rivera.*2 documents/).click();
  await expect(shown(opsPage, 'certificate.pdf')).toBeVisible();
  await button(opsPage, 'Approve').click();
  await expect(shown(opsPage, 'No requests are waiting')).toBeVisible();

  await expect(button(page, /^Bartender/)).toContainText('Verified');
});

test('a rejected request shows its reason and can be sent again', async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  const worker = await world.addWorker({ roles: [] });
  const { body: verification } = await requestVerification(worker, 'cleaner');
  await openAs(worker, '/app/roles/cleaner');
  await expect(shown(page, "We're reviewing your request")).toBeVisible();

  const opsPage = await openAs(
    await world.addOps(),
    `/app/ops/verification/${verification.id}`,
    await newDevice(),
  );
  await button(opsPage, 'Reject').click();
  await field(opsPage, 'Reason').fill('Please add a reference.');
  await button(opsPage, 'Reject request').click();

  await expect(shown(page, 'Please add a reference.')).toBeVisible();
  await button(page, 'Send again').click();
  await expect(button(page, /^Cleaner/)).toContainText('Pending');
});

test('a rotated photo over 5 MB is scaled down and stored upright', async ({ page, world, openAs }) => {
  const worker = await world.addWorker({ roles: [] });
  const photo = await createImage(3000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const oversizedPhoto = Buffer.concat([photo, Buffer.alloc(MAX_DOCUMENT_BYTES)]);
  await openAs(worker, '/app/roles/picker_packer');
  await answerAllQuestions(page, 'No');
  await attachFiles(page, 'Take photo', [
    { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: oversizedPhoto },
  ]);
  await button(page, 'Send request').click();
  await expect(shown(page, 'Request sent.')).toBeVisible();

  const { body: roles } = await worker.get('/roles');
  const { body: storedPhoto } = await worker.get(roles.items[0].verification.documentUrls[0]);
  expect(await sharp(storedPhoto).metadata()).toMatchObject({ width: 1600, height: 2400 });
});

test('a PDF over 5 MB is refused by name and the other selected file is kept', async ({
  page,
  world,
  openAs,
}) => {
  await openAs(await world.addWorker({ roles: [] }), '/app/roles/cleaner');
  await attachFiles(page, 'Add PDF', [
    createPdfPayload('scan.pdf', MAX_DOCUMENT_BYTES + 1),
    createPdfPayload('resume.pdf'),
  ]);
  await expect(page.getByRole('alert')).toContainText('"scan.pdf" is over 5 MB');
  await expect(button(page, /^Remove/)).toHaveAccessibleName('Remove resume.pdf');
});

test('submitting scrolls to the first unanswered question', async ({ page, world, openAs }) => {
  await page.setViewportSize({ width: 320, height: 500 });
  await openAs(await world.addWorker({ roles: [] }), '/app/roles/bartender');

  await button(page, 'Send request').click();

  await expect(shown(page, 'Choose yes or no.').first()).toBeInViewport({ ratio: 1 });
});
