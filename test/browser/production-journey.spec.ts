import type { Page, Route } from '@playwright/test';
import { DAY_MS } from '@relevo/domain/time';
import { startDeployment, type Deployment } from '../faults/support/deployment';
import { runScript } from '../support/run-script';
import { withTestDatabase } from '../support/test-database';
import { getBookButton } from './support/booking';
import { test as baseTest, button, expect, field, shown } from './support/fixtures';
import { answerAllQuestions, requestSignInCode } from './support/profile-actions';

const OPS_EMAIL = 'dana@example.com';
const SITE_NAME = 'Harbor Hall';
const ROLE_NAME = 'Picker / packer';

/** Runs the output of `npm run build` on an empty database. Nothing is seeded. */
const test = baseTest.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  deployment: ({}, provide) =>
    withTestDatabase(async (databaseUrl) => {
      const adminResult = await runScript('admin', { DATABASE_URL: databaseUrl }, 'grant-ops', OPS_EMAIL);
      expect(adminResult).toMatchObject({ exitCode: 0 });
      const deployment = await startDeployment(databaseUrl);
      await provide(deployment);
      await deployment.close();
    }),
  baseURL: ({ deployment }, provide) => provide(deployment.url),
});

async function signIn(page: Page, deployment: Deployment, email: string) {
  await requestSignInCode(page, email);
  await field(page, '6-digit code').waitFor();
  const [mail] = deployment.listMail(email);
  await field(page, '6-digit code').fill(mail.code!);
}

async function addSiteAndPostShift(page: Page) {
  await button(page, 'Post shift').first().click();
  await field(page, 'Site').click();
  await button(page, 'Add site').click();
  await field(page, 'Site name').fill(SITE_NAME);
  await field(page, 'Street address').fill('600 E Grand Ave');
  await field(page, 'Area').fill('Streeterville');
  await field(page, 'Location').fill('41.8917, -87.6086');
  await button(page, 'Save site').click();
  await field(page, 'Role').click();
  await page.getByRole('radio', { name: ROLE_NAME }).click();
  await field(page, 'Date').fill(new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10));
  await field(page, 'Hourly rate').fill('18');
  await field(page, 'Workers needed').fill('1');
  await button(page, 'Post shift').click();
  await expect(shown(page, 'Nobody has booked this shift.')).toBeVisible();
}

async function createProfileAndRequestRole(page: Page, name: string) {
  await field(page, 'Legal name').fill(name);
  await field(page, 'Date of birth').fill('2000-05-10');
  await field(page, 'Home ZIP code').fill('60601');
  await button(page, 'Continue').click();
  await button(page, ROLE_NAME).click();
  await answerAllQuestions(page, 'Yes');
  await button(page, 'Send request').click();
  await button(page, 'Browse shifts').click();
}

async function approveRequest(page: Page, workerName: string) {
  await button(page, workerName).click();
  await button(page, 'Approve').click();
  await expect(shown(page, 'No requests are waiting')).toBeVisible();
}

test('on a new production server, a new worker books the last spot and a second is refused', async ({
  page: opsPage,
  deployment,
  newDevice,
}) => {
  test.slow();

  async function signUpAndOpenShift(name: string, email: string) {
    const page = await newDevice();
    await signIn(page, deployment, email);
    await createProfileAndRequestRole(page, name);
    await approveRequest(opsPage, name);
    await button(page, SITE_NAME).click();
    return page;
  }

  await signIn(opsPage, deployment, OPS_EMAIL);
  await addSiteAndPostShift(opsPage);
  const rosterUrl = opsPage.url();
  await opsPage.goto('/app/ops/verify');
  const firstPage = await signUpAndOpenShift('Ana Rivera', 'ana@example.com');
  const secondPage = await signUpAndOpenShift('Luis Ortega', 'luis@example.com');

  // The second worker taps first but the request is delayed. Otherwise the live update would remove the button.
  let delayedRoute: Route | undefined;
  await secondPage.route('**/shifts/*/book', (route) => void (delayedRoute = route));
  await getBookButton(secondPage).click();
  await getBookButton(firstPage).click();
  await expect(shown(firstPage, "You're booked!")).toBeVisible();
  await delayedRoute!.continue();

  await expect(secondPage.getByRole('dialog')).toContainText('This shift was just filled');
  await opsPage.goto(rosterUrl);
  await expect(shown(opsPage, 'Ana Rivera').first()).toBeVisible();
  await expect(shown(opsPage, 'Luis Ortega')).toBeHidden();
  await expect.poll(() => deployment.listMail('ana@example.com')[0].body).toContain(SITE_NAME);
});
