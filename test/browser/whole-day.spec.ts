import type { Page } from '@playwright/test';
import { toShiftDayInstant } from '../support/attendance';
import { getBookButton } from './support/booking';
import { getEarningsTotal } from './support/earnings';
import { button, expect, field, shown, test } from './support/fixtures';
import { grantLocation } from './support/geolocation';
import { goBack, openTab } from './support/navigation';
import { fillRequiredShiftFields, openUpholdSheet, submitDialog, WIDE_VIEWPORT } from './support/ops-actions';

const TEST_TIMEOUT_MS = 240_000;
const THURSDAY_SHIFT = /Canal Street Depot.*Thu, Jan 7/;
const FRIDAY_SHIFT = /Canal Street Depot.*Fri, Jan 8/;

async function bookShift(workerPage: Page, shiftName: RegExp) {
  await openTab(workerPage, 'Find shifts');
  await button(workerPage, shiftName).click();
  await getBookButton(workerPage).click();
  await expect(shown(workerPage, "You're booked!")).toBeVisible();
}

async function expectNotice(workerPage: Page, text: string | RegExp) {
  await button(workerPage, /^Notifications/).click();
  await expect(shown(workerPage, text)).toBeVisible();
  await goBack(workerPage);
}

async function requestReview(workerPage: Page, subject: string, message: string) {
  await openTab(workerPage, 'Past');
  await button(workerPage, THURSDAY_SHIFT).click();
  await button(workerPage, 'Ask for a review').click();
  await workerPage.getByRole('radio', { name: subject }).click();
  await field(workerPage, 'What happened?').fill(message);
  await button(workerPage, 'Send request').click();
  await expect(shown(workerPage, /^In review$/)).toBeVisible();
}

test('a whole day with an operations user and three workers', async ({ page, world, openAs, newDevice }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const site = await world.addSite();
  const ana = await world.addWorker({ name: 'Ana Rivera' });
  const luis = await world.addWorker({ name: 'Luis Peña' });
  const mei = await world.addWorker({ name: 'Mei Chen' });
  await page.setViewportSize(WIDE_VIEWPORT);
  const opsPage = await openAs(await world.addOps());

  await test.step('operations post a shift that repeats for three days', async () => {
    await button(opsPage, 'Post shift').first().click();
    await fillRequiredShiftFields(opsPage, '2027-01-07');
    await field(opsPage, 'Start').fill('10:00');
    await field(opsPage, 'End').fill('18:00');
    await field(opsPage, 'Workers needed').fill('3');
    await opsPage.getByRole('switch', { name: 'Repeat' }).click();
    await field(opsPage, 'Until').fill('2027-01-09');
    await expect(shown(opsPage, 'Reaches 3 verified workers nearby')).toBeVisible();
    await button(opsPage, 'Post 3 shifts').click();
    await expect(button(opsPage, /0 of 3 booked/)).toHaveCount(3);
  });

  const anaPage = await openAs(ana, '/', await newDevice());
  const luisPage = await openAs(luis, '/', await newDevice());
  const meiPage = await openAs(mei, '/', await newDevice());
  const workerPages = [anaPage, luisPage, meiPage];

  await test.step("the workers fill Thursday's shift, and Ana also books Friday's", async () => {
    for (const workerPage of workerPages) await bookShift(workerPage, THURSDAY_SHIFT);
    await bookShift(anaPage, FRIDAY_SHIFT);
    await expect(button(opsPage, THURSDAY_SHIFT)).toContainText('3 of 3 booked');
    await expect(button(opsPage, FRIDAY_SHIFT)).toContainText('1 of 3 booked');
  });

  await test.step("operations move Thursday's shift, and every worker sees the new time", async () => {
    await button(opsPage, THURSDAY_SHIFT).click();
    await button(opsPage, /^Edit$/).click();
    await field(opsPage, 'Start').fill('11:00');
    await field(opsPage, 'End').fill('19:00');
    await button(opsPage, 'Save changes').click();
    for (const workerPage of workerPages) {
      await expect(shown(workerPage, /11:00\sAM\s–\s7:00\sPM/).first()).toBeVisible();
      await expectNotice(workerPage, 'Your shift changed');
    }
  });

  await test.step("operations cancel Friday's shift, and Ana is told why", async () => {
    await button(opsPage, FRIDAY_SHIFT).click();
    await button(opsPage, 'Cancel shift').click();
    await field(opsPage, 'Reason').fill('The truck was rerouted.');
    await submitDialog(opsPage, 'Cancel shift');
    await expect(shown(anaPage, '1 booked · $135.00 estimated')).toBeVisible();
    await expectNotice(anaPage, 'The truck was rerouted.');
  });

  await test.step('Ana checks in at the site', async () => {
    world.clock.freezeAt(toShiftDayInstant('11:00'));
    await grantLocation(anaPage, site);
    // The app reads the changed server clock from its next response.
    await anaPage.reload();
    await button(anaPage, /^Check in$/).click();
    await expect(shown(anaPage, "You're checked in")).toBeVisible();
  });

  await test.step('Today counts one worker checked in and two missing', async () => {
    world.clock.freezeAt(toShiftDayInstant('11:45'));
    await opsPage.goto('/app/ops/today');
    await expect(button(opsPage, '1 Checked in')).toBeVisible();
    await expect(button(opsPage, '2 Missing')).toBeVisible();
  });

  await test.step('operations check Luis in from the roster', async () => {
    await button(opsPage, THURSDAY_SHIFT).click();
    const rosterCard = opsPage.getByRole('group', { name: 'Luis Peña' });
    await rosterCard.getByRole('button', { name: 'Record attendance' }).click();
    await field(opsPage, 'Reason').fill('His phone had no signal.');
    await submitDialog(opsPage, 'Save attendance');
    await expect(rosterCard).toContainText('Checked in');
    await expect(shown(luisPage, /In at 11:00\sAM/)).toBeVisible();
  });

  await test.step('operations mark Mei as a no-show, which costs her 20 points', async () => {
    await button(opsPage, 'Mark no-show').click();
    await submitDialog(opsPage, 'Yes, mark no-show');
    await goBack(opsPage);
    await expectNotice(meiPage, 'You were marked as a no-show');
    await openTab(meiPage, 'Profile');
    await expect(shown(meiPage, /^60\s*Reliability$/)).toBeVisible();
  });

  await test.step('Ana and Luis check out', async () => {
    world.clock.jumpTo(toShiftDayInstant('19:00'));
    for (const workerPage of [anaPage, luisPage]) {
      await button(workerPage, /^Check out$/).click();
      await button(workerPage, 'Yes, check out').click();
      await expect(shown(workerPage, 'Your hours are in')).toBeVisible();
      await workerPage.goto('/app/earnings');
      await expect(getEarningsTotal(workerPage, 'Pending')).toContainText('$135.00');
    }
  });

  await test.step('operations approve both timesheets together', async () => {
    await openTab(opsPage, 'Timesheets');
    await button(opsPage, 'Approve 2 with no flags').click();
    await opsPage.getByRole('radio', { name: '5 stars' }).click();
    await submitDialog(opsPage, 'Approve 2 timesheets');
    await expect(getEarningsTotal(anaPage, 'Approved')).toContainText('$135.00');
    await expect(getEarningsTotal(luisPage, 'Approved')).toContainText('$135.00');
  });

  await test.step("an upheld review adds 30 minutes to Luis's pay", async () => {
    await openTab(luisPage, 'My shifts');
    await requestReview(luisPage, 'My hours are wrong', 'I worked through my break.');
    await openUpholdSheet(opsPage, 'Luis Peña');
    await field(opsPage, 'Total hours to pay').fill('8');
    await field(opsPage, 'Your answer to the worker').fill('The floor lead confirmed it.');
    await submitDialog(opsPage, 'Uphold review');
    await expect(shown(luisPage, 'The floor lead confirmed it.')).toBeVisible();
    await expect(shown(luisPage, /^\+\$9\.00$/)).toBeVisible();
    await goBack(luisPage);
  });

  await test.step("an upheld review reverses Mei's penalty", async () => {
    await openTab(meiPage, 'My shifts');
    await requestReview(meiPage, "The penalty isn't fair", 'I was in the emergency room.');
    await openUpholdSheet(opsPage, 'Mei Chen');
    await field(opsPage, 'Your answer to the worker').fill('We hope you feel better.');
    await submitDialog(opsPage, 'Uphold review');
    await expect(shown(meiPage, 'We hope you feel better.')).toBeVisible();
    await goBack(meiPage);
  });

  await test.step('operations queue, export and confirm the payouts', async () => {
    await openTab(opsPage, 'Payouts');
    await button(opsPage, 'Queue payouts · $279.00').click();
    await button(opsPage, 'Export 2 payouts').click();
    await submitDialog(opsPage, 'Export CSV');
    await button(opsPage, 'Record batch outcome').click();
    await submitDialog(opsPage, 'Mark as paid');
  });

  const expectedResults = [
    { name: 'Ana', workerPage: anaPage, paidAmount: '$135.00', reliability: 82 },
    { name: 'Luis', workerPage: luisPage, paidAmount: '$144.00', reliability: 82 },
    { name: 'Mei', workerPage: meiPage, paidAmount: '$0.00', reliability: 80 },
  ];
  for (const { name, workerPage, paidAmount, reliability } of expectedResults) {
    await test.step(`${name} is paid ${paidAmount} and has reliability ${reliability}`, async () => {
      await openTab(workerPage, 'Earnings');
      await expect(getEarningsTotal(workerPage, 'Paid')).toContainText(`Paid${paidAmount}`);
      await expect(getEarningsTotal(workerPage, 'Approved')).toContainText('$0.00');
      await openTab(workerPage, 'Profile');
      await expect(shown(workerPage, new RegExp(`^${reliability}\\s*Reliability$`))).toBeVisible();
    });
  }
});
