import { mkdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { LOCALES, REGIONAL_LOCALE, type Locale } from '@relevo/domain/wording';
import sharp from 'sharp';
import { translators, type Translate } from '../../mobile/locales';
import '../../mobile/locales/register-ops';
import { expect, test, type Fixtures } from '../browser/support/fixtures';
import { findAccessibilityViolations } from './accessibility';

const PHONE = { width: 390, height: 844 };
const SIZES = [{ width: 320, height: 640 }, PHONE, { width: 1280, height: 844 }];
const GAP = 16;
const SETTLE_MS = 300;

/** One picture with the three widths side by side. */
async function photograph(page: Page, file: string) {
  const panels = [];
  let left = 0;
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    panels.push({ input: await page.screenshot({ caret: 'hide' }), left, top: 0 });
    left += size.width + GAP;
  }
  await page.setViewportSize(PHONE);
  mkdirSync('screenshots', { recursive: true });
  await sharp({ create: { width: left - GAP, height: PHONE.height, channels: 3, background: 'grey' } })
    .composite(panels)
    .toFile(file);
}

export interface Stage extends Pick<Fixtures, 'world' | 'openAs' | 'faults'> {
  page: Page;
  locale: Locale;
  t: Translate;
  /** Checks the screen with axe and, under `npm run screenshots`, saves screenshots/NAME.LOCALE.png. */
  capture: (name: string) => Promise<void>;
}

/** Plays a scene once in each language. Wait for what should be on screen, then capture it. */
export function scene(title: string, play: (stage: Stage) => Promise<void>) {
  for (const locale of LOCALES) {
    test.describe(() => {
      test.use({ locale: REGIONAL_LOCALE[locale] });
      test(`${title} @${locale}`, async ({ page, world, openAs, faults }, { project }) => {
        async function capture(name: string) {
          await page.evaluate(() => document.fonts.ready);
          if (project.name === 'screenshots') await photograph(page, `screenshots/${name}.${locale}.png`);
          expect.soft(await findAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
        }
        await play({ page, world, openAs, faults, locale, t: translators[locale], capture });
      });
    });
  }
}
