import type { WebSocketRoute } from '@playwright/test';
import { HOUR_MS } from '@relevo/domain/time';
import { addFeedShifts, getPointFromHome, postShift } from '../support/feed-data';
import { getDayTile, getShiftRows, recordApiRequests, waitForLiveConnection } from './support/feed';
import { button, expect, test } from './support/fixtures';

test('a spot booked in another browser updates the row and the count without a request', async ({
  page,
  world,
  openAs,
  newDevice,
}) => {
  const { picker } = await addFeedShifts(world);
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  const row = button(page, /Picker \/ packer.*Jan 8/);
  await expect(row).toContainText('Last spot');
  await expect(getDayTile(page, 'Fri 8')).toContainText('3 shifts');
  const requestPaths = recordApiRequests(page);

  const otherPage = await openAs(await world.addWorker(), `/app/shift/${picker.id}`, await newDevice());
  await button(otherPage, /^Book/).click();

  await expect(row).toContainText('Filled');
  await expect(getDayTile(page, 'Fri 8')).toContainText('2 shifts');
  expect(requestPaths).toEqual([]);
});

test('posted shifts move no row until the worker asks for them', async ({ page, world, openAs }) => {
  const shift = await world.addShift({ roleId: 'cleaner' });
  const ops = await world.addOps();
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  await expect(getDayTile(page, 'All days')).toContainText('1 shift');
  const originalBox = await getShiftRows(page).boundingBox();

  for (const date of ['2027-01-08', '2027-01-09', '2027-01-10']) await postShift(ops, shift.siteId, { date });

  await expect(button(page, '3 new shifts')).toBeVisible();
  expect(await getShiftRows(page).boundingBox()).toEqual(originalBox);
  await button(page, '3 new shifts').click();
  await expect(getShiftRows(page).filter({ hasText: 'New' })).toHaveCount(3);
});

test('an empty feed lists a posted shift without a tap', async ({ page, world, openAs }) => {
  const site = await world.addSite();
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  await expect(page.getByText('No shifts near you yet')).toBeVisible();

  await postShift(await world.addOps(), site.id, { date: '2027-01-09' });

  await expect(getShiftRows(page)).toHaveCount(1);
});

test('the new shifts button scrolls to a shift beyond the loaded pages', async ({ page, world, openAs }) => {
  const site = await world.addSite();
  await Promise.all(Array.from({ length: 40 }, () => world.addShift({ site })));
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  await expect(getShiftRows(page).first()).toBeVisible();

  await postShift(await world.addOps(), site.id, { roleId: 'bartender', start: '18:00', end: '23:00' });
  await button(page, '1 new shift').click();

  await expect(button(page, /Bartender/)).toBeInViewport();
});

test('a shift that operations move to another site updates its row', async ({ page, world, openAs }) => {
  const shift = await world.addShift();
  const newSite = await world.addSite({ name: 'Harbor Hall', ...getPointFromHome(5) });
  const ops = await world.addOps();
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  await expect(getShiftRows(page)).toContainText('Canal Street Depot');

  await ops.patch(`/ops/shifts/${shift.id}`, { siteId: newSite.id, rateCents: 2000 });

  await expect(getShiftRows(page)).toHaveText([/\$150\.00Harbor Hall\s·\s5\.0\skm/]);
});

test.describe('after a reconnect', () => {
  test.use({ hasTouch: true });
  let socket: WebSocketRoute;

  test.beforeEach(async ({ page, world, openAs }) => {
    await page.routeWebSocket(/socket\.io/, (route) => {
      route.connectToServer();
      socket = route;
    });
    await world.addShift({ roleId: 'server' });
    await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
    await expect(getShiftRows(page)).toHaveCount(1);
    // Direct writes emit no pulse, like changes made while the socket is down.
    await world.db.updateTable('shifts').set({ status: 'cancelled' }).execute();
    await world.addShift({ roleId: 'cleaner', inHours: 24 });
  });

  test('an untouched feed is replaced', async ({ page }) => {
    await socket.close();

    await expect(getShiftRows(page)).toHaveText([/Cleaner/]);
  });

  test('a feed that the worker has touched keeps its rows', async ({ page }) => {
    await page.getByRole('heading', { name: 'Monday, January 11' }).tap();
    await socket.close();

    await expect(getShiftRows(page)).toHaveText([/Server.*Closed/]);
    await button(page, '1 new shift').tap();
    await expect(getShiftRows(page)).toHaveText([/Cleaner/]);
  });
});

test('a shift leaves the feed when it starts', async ({ page, world, openAs }) => {
  await world.addShift({ inHours: 1 });
  await world.addShift({ inHours: 3, roleId: 'cleaner' });
  await page.clock.install();
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(2);
  await expect(getDayTile(page, 'All days')).toContainText('2 shifts');

  // A response would reset the app's clock to the server's.
  await page.context().setOffline(true);
  await page.clock.fastForward(2 * HOUR_MS);

  await expect(getShiftRows(page)).toHaveText([/Cleaner/]);
});
