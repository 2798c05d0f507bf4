import type { Page } from '@playwright/test';
import { button, expect, field } from './fixtures';
import { openTab } from './navigation';

export const WIDE_VIEWPORT = { width: 1280, height: 844 };

async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await field(page, fieldLabel).click();
  await page.getByRole('radio', { name: optionName }).click();
}

export async function fillRequiredShiftFields(page: Page, date = '2027-01-11') {
  await selectOption(page, 'Site', 'Canal Street Depot');
  await selectOption(page, 'Role', 'Picker / packer');
  await field(page, 'Date').fill(date);
  await field(page, 'Hourly rate').fill('18.00');
}

/** Presses the open dialog's `buttonName` and waits for the dialog to close. */
export async function submitDialog(page: Page, buttonName: string) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

/** Requires `WIDE_VIEWPORT`, where Reviews is on the side rail. */
export async function openUpholdSheet(page: Page, workerName: string) {
  await openTab(page, 'Reviews');
  await button(page, new RegExp(`${workerName}.*Review of`)).click();
  await button(page, /^Uphold$/).click();
}
