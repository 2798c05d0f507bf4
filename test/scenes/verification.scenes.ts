import type { Page } from '@playwright/test';
import { HOUR_MS } from '@relevo/domain/time';
import sharp from 'sharp';
import { button, expect, shown } from '../browser/support/fixtures';
import { answerAllQuestions, attachFiles, createPdfPayload } from '../browser/support/profile-actions';
import {
  createImage,
  createPdf,
  rejectVerification,
  requestVerification,
} from '../support/verification-fixtures';
import { scene } from './scene';

const REJECTION_REASONS = {
  en: 'The certificate has expired. Please send the current one.',
  es: 'El certificado está vencido. Envía el vigente, por favor.',
};

/** Chromium's PDF viewer exposes no DOM to tests, so this checks that a white page fills most of the frame. */
async function isPdfPageRendered(page: Page) {
  const { dominant } = await sharp(await page.locator('iframe').screenshot()).stats();
  return dominant.r > 240;
}

scene('requesting verification', async ({ page, world, openAs, t, capture }) => {
  await world.addShift({ roleId: 'bartender', rateCents: 2600 });
  await openAs(await world.addWorker({ roles: [] }), '/app/roles/bartender');
  await expect(shown(page, '$26/h')).toBeVisible();
  await capture('verification');

  await button(page, t('roles.submit')).click();
  await expect(shown(page, t('roles.answerRequired'))).toHaveCount(3);
  await capture('verification-errors');

  await answerAllQuestions(page, t('common.yes'));
  await button(page, t('roles.submit')).click();
  await expect(shown(page, t('roles.documents.limits'))).toBeInViewport();
  await capture('verification-document-required');

  await attachFiles(page, t('roles.documents.source.files'), [
    createPdfPayload('Ana_Rivera_BASSET_certificate_2026.pdf'),
  ]);
  await attachFiles(page, t('roles.documents.source.photoLibrary'), [
    { name: 'card.png', mimeType: 'image/png', buffer: await createImage().png().toBuffer() },
  ]);
  await button(page, /JPG ·/).waitFor();
  await shown(page, t('roles.documents.limits')).scrollIntoViewIfNeeded();
  await capture('verification-documents');

  await button(page, /JPG ·/).click();
  await button(page, t('roles.documents.zoomIn')).waitFor();
  await capture('document-photo');

  await button(page, t('roles.documents.zoomIn')).click();
  await capture('document-photo-zoomed');
});

scene('role statuses', async ({ page, world, openAs, locale, t, capture }) => {
  await world.addShift();
  await world.addShift({ roleId: 'material_handler', rateCents: 2275 });
  const worker = await world.addWorker({ roles: ['picker_packer'] });
  await requestVerification(worker, 'general_labor', [new File([createPdf()], 'OSHA 10.pdf')]);
  const { body: rejectedRequest } = await requestVerification(worker, 'material_handler');
  await rejectVerification(await world.addOps(), rejectedRequest.id, REJECTION_REASONS[locale]);

  const rolesUrl = `${world.url}/roles`;
  await page.route(rolesUrl, () => undefined);
  await openAs(worker, '/app/roles');
  await button(page, t('roles.browseShifts')).waitFor();
  await capture('roles-loading');

  await page.route(rolesUrl, (route) => route.abort());
  await page.reload();
  await expect(shown(page, t('common.error.title'))).toBeVisible();
  await capture('roles-error');

  await page.unroute(rolesUrl);
  await page.reload();
  await expect(shown(page, '$22.75/h')).toBeVisible();
  await capture('roles');

  for (const status of ['pending', 'rejected', 'approved'] as const) {
    await button(page, t(`roles.action.${status}`)).click();
    await expect(shown(page, t(`roles.${status}.title`))).toBeVisible();
    await capture(`verification-${status}`);
    await button(page, t('common.back')).click();
  }
});

scene('reviewing verification requests', async ({ page, world, openAs, t, capture }) => {
  await openAs(await world.addOps(), '/app/ops/verify');
  await expect(shown(page, t('opsVerify.empty.title'))).toBeVisible();
  await capture('ops-verify-empty');

  await requestVerification(
    await world.addWorker({ authId: 'ana@example.com', roles: ['server'] }),
    'bartender',
    [new File([await createImage().jpeg().toBuffer()], 'BASSET.jpg'), new File([createPdf()], 'TIPS.pdf')],
  );
  world.clock.advance(2 * HOUR_MS);
  await requestVerification(
    await world.addWorker({ name: 'María Guadalupe Hernández Castillo', roles: [] }),
    'food_service',
  );
  await requestVerification(await world.addWorker({ name: 'Ben Okafor', roles: [] }), 'material_handler');
  await page.reload();
  await button(page, 'Ben Okafor').waitFor();
  await capture('ops-verify');

  await button(page, 'Ana Rivera').click();
  await button(page, t('opsVerify.approve')).waitFor();
  await capture('ops-verification');

  await button(page, 'TIPS.pdf').click();
  await expect.poll(() => isPdfPageRendered(page), { timeout: 30_000 }).toBe(true);
  await capture('document-pdf');
  await button(page, t('common.close')).click();

  await button(page, t('opsVerify.reject')).click();
  await button(page, t('opsVerify.rejectDialog.confirm')).click();
  await capture('ops-verification-reject');

  await page.setViewportSize({ width: 1280, height: 844 });
  await page.goto('/app/ops/verify');
  await button(page, t('opsVerify.noSelection.action')).click();
  await button(page, t('opsVerify.approve')).waitFor();
  await capture('ops-verify-selected');
});
