import { MINUTE_MS } from '@relevo/domain/time';
import { callProbe, PROBE_SOURCE } from '../../bench/app/probe';
import { getShiftRows, recordApiRequests, waitForLiveConnection } from './support/feed';
import { button, expect, shown, test } from './support/fixtures';
import { blockApiAndSockets } from './support/network';

test('the feed opens with four parallel requests, and shows saved rows before any completes', async ({
  page,
  world,
  openAs,
}) => {
  await world.addShift();
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(1);

  await blockApiAndSockets(page, 'hang');
  const requestPaths = recordApiRequests(page);
  await page.reload();

  await expect(getShiftRows(page)).toHaveCount(1);
  await expect
    .poll(() => [...requestPaths].sort())
    .toEqual(['/bookings', '/me', '/shifts', '/shifts/day-counts']);
});

test('Shift detail renders from the row before its request completes', async ({ page, world, openAs }) => {
  await world.addShift();
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toHaveCount(1);

  await blockApiAndSockets(page, 'hang');
  await getShiftRows(page).click();

  await expect(shown(page, 'Closed-toe shoes, long pants')).toBeVisible();
  await expect(button(page, 'Book · $135.00')).toBeEnabled();
});

test('one spot changing renders one row', async ({ page, world, openAs }) => {
  const shift = await world.addShift({ headcount: 1, rateCents: 1800 });
  await world.addShift({ rateCents: 2000 });
  const otherWorker = await world.addWorker();
  await page.addInitScript(PROBE_SOURCE);
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  await expect(getShiftRows(page)).toHaveCount(2);
  await page.waitForLoadState('networkidle');
  await callProbe(page, 'takeFormattedAmounts');

  await otherWorker.post(`/shifts/${shift.id}/book`);

  await expect(button(page, /Filled/)).toBeVisible();
  expect(await callProbe(page, 'takeFormattedAmounts')).toEqual([135, 18]);
});

test('an idle feed makes no requests', async ({ page, world, openAs }) => {
  // The server's heartbeat runs in real time, so the client must tolerate its absence while the clock advances.
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      socket.send(String(message).replace(/"pingTimeout":\d+/, `"pingTimeout":${60 * MINUTE_MS}`));
    });
  });
  await page.clock.install();
  await world.addShift();
  const requestPaths = recordApiRequests(page);
  await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
  await expect(getShiftRows(page)).toHaveCount(1);

  await page.clock.runFor(10 * MINUTE_MS);

  expect(requestPaths).toHaveLength(4);
});

test('scrolling through many pages keeps a bounded number of rows mounted', async ({
  page,
  world,
  openAs,
}) => {
  const site = await world.addSite();
  await Promise.all(Array.from({ length: 150 }, (_, index) => world.addShift({ site, inHours: index + 2 })));
  await world.addShift({ site, inHours: 200, roleId: 'bartender' });
  await openAs(await world.addWorker());
  await getShiftRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await button(page, /Bartender/).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  expect(await getShiftRows(page).count()).toBeLessThan(40);
});
