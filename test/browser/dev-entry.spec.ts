import { test as baseTest, expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/test-logins';
import { findFreePort } from '../support/ports';
import { startScript } from '../support/run-script';
import { withTestDatabase } from '../support/test-database';
import { button, field, shown } from './support/fixtures';

/** Covers bundling the app with a cold Metro cache on a busy machine. */
const START_TIMEOUT_MS = 240_000;

type DevProcess = ReturnType<typeof startScript> & { ports: Record<string, string> };

const test = baseTest.extend<object, { dev: DevProcess }>({
  dev: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    ({}, provide) =>
      withTestDatabase(async (databaseUrl) => {
        const ports = {
          PORT: String(await findFreePort()),
          APP_PORT: String(await findFreePort()),
          INBOX_PORT: String(await findFreePort()),
        };
        const script = startScript('dev', { DATABASE_URL: databaseUrl, ...ports });
        try {
          await expect.poll(script.getOutput, { timeout: START_TIMEOUT_MS }).toContain('Relevo is ready');
          await provide({ ...script, ports });
        } finally {
          script.child.kill();
          await script.result;
        }
      }),
    { scope: 'worker', timeout: 2 * START_TIMEOUT_MS },
  ],
});

// Both tests use one `npm run dev` process, which the second stops.
test.describe.configure({ mode: 'serial' });

test('under npm run dev, a test login books a sample shift with no console error', async ({ page, dev }) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  const findPrintedCode = () => /Sign-in code for \S+: (\d{6})/.exec(dev.getOutput())?.[1];

  await page.goto(`http://localhost:${dev.ports.APP_PORT}`);
  await field(page, 'E-mail address').fill(TEST_LOGINS.worker.contact);
  await button(page, 'Continue').click();
  await expect.poll(findPrintedCode).toBeDefined();
  await field(page, '6-digit code').fill(findPrintedCode()!);
  // The first rows could start while the test runs.
  await button(page, /Canal Street Depot/)
    .nth(1)
    .click();
  await button(page, /^Book · /).click();

  await expect(page).toHaveURL(/my-shifts/);
  await expect(shown(page, /Canal Street Depot/).first()).toBeVisible();
  expect(errors).toEqual([]);
});

test('SIGTERM to npm stops the API, the inbox and Expo', async ({ dev }) => {
  dev.child.kill('SIGTERM');
  await dev.result;

  for (const port of Object.values(dev.ports)) {
    await expect(fetch(`http://127.0.0.1:${port}`)).rejects.toThrow();
  }
});
