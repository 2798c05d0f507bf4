import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { MAX_SCRIPT_BYTES } from '../../bench/app/sizes';
import { getShiftRows, waitForLiveConnection } from './support/feed';
import { button, expect, test } from './support/fixtures';

/** Aborts the requests for every script that index.html does not name. */
async function blockLazyScripts(page: Page) {
  const response = await page.request.get('/');
  const html = await response.text();
  const isLazyScript = ({ pathname }: URL) => pathname.endsWith('.js') && !html.includes(pathname);
  await page.route(isLazyScript, (route) => route.abort());
}

/** Returns the source of every script that loads before the sign-in screen appears. */
async function readStartupSource(page: Page) {
  const scriptSources: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scriptSources.push(response.text());
  });
  await page.goto('/');
  await expect(button(page, 'Continue')).toBeVisible();
  expect(scriptSources).not.toHaveLength(0);
  return (await Promise.all(scriptSources)).join('\n');
}

test('the JavaScript before sign-in is within its size budget', async ({ page }) => {
  const source = await readStartupSource(page);
  expect(gzipSync(source, { level: 9 }).length).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});

test('no worker screen uses a locale key that loads with the operations screens', async ({ page }) => {
  const source = await readStartupSource(page);
  expect(source.match(/['"`]ops[A-Z]\w+\.[\w.]*/g)).toBeNull();
});

test('My shifts opens when no lazy script can load', async ({ page, world, openAs }) => {
  const worker = await world.addWorker();
  await world.addBooking(worker, await world.addShift());
  await blockLazyScripts(page);

  await openAs(worker, '/app/my-shifts');

  await expect(button(page, 'Cancel')).toBeEnabled();
});

test('a lazy script that failed to load is retried when the network returns', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift();
  await blockLazyScripts(page);
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline — showing saved shifts')).toBeVisible();
  await page.unrouteAll();

  const liveConnection = waitForLiveConnection(page);
  await page.context().setOffline(false);

  await expect(liveConnection).resolves.toBeUndefined();
});

test('the end of a session removes a personal store that no screen has loaded', async ({
  page,
  world,
  openAs,
}) => {
  await openAs(await world.addOps());
  await page.evaluate(() =>
    localStorage.setItem('relevo.profile-draft', '{"state":{"values":{"name":"Ana"}}}'),
  );
  await world.db.deleteFrom('sessions').execute();

  await page.reload();

  await expect(button(page, 'Continue')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('relevo.profile-draft'))).toBeNull();
});
