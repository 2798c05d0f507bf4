import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

/** The global that `AXE_SOURCE` defines in the page. */
declare const axe: typeof axeCore;

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const AXE_OPTIONS: axeCore.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Every rule still runs. This only skips describing the elements that pass.
  resultTypes: ['violations'],
};

/** Injects axe once per document. A script element would be blocked by the content security policy. */
async function injectAxe(page: Page) {
  const isInjected = await page.evaluate(() => 'axe' in globalThis);
  if (!isInjected) await page.evaluate(AXE_SOURCE);
}

/** Returns one line for each element that violates WCAG 2.2 AA. */
export async function findAccessibilityViolations(page: Page) {
  await injectAxe(page);
  return page.evaluate(async (options) => {
    const { violations } = await axe.run(options);
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }, AXE_OPTIONS);
}
