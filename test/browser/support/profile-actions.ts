import type { Page } from '@playwright/test';
import { createPdf } from '../../support/verification-fixtures';
import type { World } from '../../support/world';
import { button, field } from './fixtures';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPdfPayload(name: string, sizeBytes?: number): FilePayload {
  return { name, mimeType: 'application/pdf', buffer: createPdf(name, sizeBytes) };
}

export async function requestSignInCode(page: Page, email: string) {
  await page.goto('/');
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Continue').click();
}

/** Waits for the code field, and enters the code that `world` sent to `contact`. */
export async function enterSignInCode(page: Page, world: World, contact: string) {
  await field(page, '6-digit code').waitFor();
  await field(page, '6-digit code').fill(world.outbox.codeFor(contact));
}

export async function attachFiles(page: Page, buttonName: string, files: FilePayload[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function answerAllQuestions(page: Page, answerLabel: string) {
  const options = page.getByRole('radio', { name: answerLabel, exact: true });
  await options.first().waitFor();
  for (const option of await options.all()) await option.click();
}
