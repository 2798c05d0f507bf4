import { resolve } from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Person } from '../../support/seed';
import { withTestDatabase } from '../../support/test-database';
import { startWorld, type World, type WorldOptions } from '../../support/world';

// Chromium itself reports each refused or cut request, and tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;
// The chrome schemes load Chromium's built-in PDF viewer from the browser's own files.
const LOCAL_URL_PATTERN = /^(http:\/\/127\.0\.0\.1:|data:|blob:|chrome:|chrome-extension:)/;

function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) faults.push(message.text());
  });
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on('request', (request) => {
    if (!LOCAL_URL_PATTERN.test(request.url())) faults.push(`Outside request: ${request.url()}`);
  });
}

export interface Fixtures {
  worldOptions: WorldOptions;
  /** The real server, serving the built web app. A sweep runs when a write wakes it, never on a schedule. */
  world: World;
  /** Console errors and outside requests. Any that are left when the test ends fail it. */
  faults: string[];
  /** Opens the app already signed in, in `page` unless another is given. */
  openAs: (person: Person, path?: string, on?: Page) => Promise<Page>;
  /** A second browser, with storage of its own. */
  newDevice: () => Promise<Page>;
}

export const test = base.extend<Fixtures, { databaseUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  databaseUrl: [({}, provide) => withTestDatabase(provide), { scope: 'worker' }],

  worldOptions: [{}, { option: true }],

  async world({ databaseUrl, worldOptions }, provide) {
    const world = await startWorld(databaseUrl, { webRoot: resolve('mobile/dist'), ...worldOptions });
    world.runSweepsOnWake();
    await provide(world);
    const failures = world.logLines.filter((line) => /(request|sweep) failed/.test(line));
    await world.close();
    expect(failures).toEqual([]);
  },

  baseURL: ({ world }, provide) => provide(world.url),

  faults: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      watchForFaults(context, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  async newDevice({ browser, faults }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchForFaults(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openAs: ({ page, world, locale }, provide) =>
    provide(async ({ id, token, user }, path = '/', on = page) => {
      const language = locale?.startsWith('es') ? 'es' : user.locale;
      await world.db.updateTable('users').set({ locale: language }).where('id', '=', id).execute();
      const saved = (state: object) => JSON.stringify({ state, version: 0 });
      const sessionScript = await on.addInitScript((items) => void Object.assign(localStorage, items), {
        'relevo.token': token,
        'relevo.account': saved({ user: { ...user, locale: language } }),
        'relevo.clock': saved({ aheadMs: world.clock.now().getTime() - Date.now() }),
      });
      await on.goto(path);
      // A later navigation must find only what the app itself has saved.
      await sessionScript.dispose();
      return on;
    }),
});

/** Text on the screen in front. Screens beneath it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export { expect };
