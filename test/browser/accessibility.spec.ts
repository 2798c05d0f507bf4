import { expect, test } from '@playwright/test';
import { findAccessibilityViolations } from '../scenes/accessibility';

test("control: the scenes' accessibility check reports an unnamed button and low contrast", async ({
  page,
}) => {
  await page.setContent(
    '<html lang="en"><title>Control</title><button></button><p style="color: silver">Pale text</p></html>',
  );

  expect(await findAccessibilityViolations(page)).toEqual([
    expect.stringContaining('button-name:'),
    expect.stringContaining('color-contrast:'),
  ]);
});
