import type { Page, WebSocketRoute } from '@playwright/test';
import type { createSignals } from '@relevo/server/live/signals';
import { getShiftRows, recordApiRequests, waitForLiveConnection } from './support/feed';
import { button, expect, test } from './support/fixtures';

async function scrollToRow(page: Page, name: RegExp, deltaY: number) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(button(page, name)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a spot booked between the first fetch and the socket handshake updates its row', async ({
  page,
  world,
  openAs,
}) => {
  const shift = await world.addShift({ headcount: 1 });
  const otherWorker = await world.addWorker();
  const pendingSockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/socket\.io/, (socket) => void pendingSockets.push(socket));
  await openAs(await world.addWorker());
  await expect(getShiftRows(page)).toContainText('Last spot');
  await expect.poll(() => pendingSockets.length).toBe(1);

  await otherWorker.post(`/shifts/${shift.id}/book`);
  (world.ctx.signals as ReturnType<typeof createSignals>).flush();
  pendingSockets[0].connectToServer();

  // After a handshake slower than MAX_REPLAY_MS the app refetches instead, which removes the row.
  await expect(button(page, /Last spot/)).toBeHidden();
});

test.describe('a reconnect after a scroll through five pages', () => {
  let requestPaths: string[];

  test.beforeEach(async ({ page, world, openAs }) => {
    let socket!: WebSocketRoute;
    await page.routeWebSocket(/socket\.io/, (route) => {
      route.connectToServer();
      socket = route;
    });
    await page.clock.install();
    await world.addShift({ inHours: 2, roleId: 'cleaner' });
    await Promise.all(Array.from({ length: 140 }, (_, index) => world.addShift({ inHours: index + 3 })));
    await world.addShift({ inHours: 200, roleId: 'bartender' });
    await Promise.all([waitForLiveConnection(page), openAs(await world.addWorker())]);
    await scrollToRow(page, /Bartender/, 4000);
    // FlashList reports its viewable rows after 250 ms.
    await page.clock.runFor(1000);

    // A direct write emits no pulse, like a change made while the socket is down.
    await world.db.updateTable('shifts').set({ rateCents: 2000 }).execute();
    requestPaths = recordApiRequests(page);
    await socket.close();
    await expect(button(page, /Bartender/)).toContainText('$20.00/h');
  });

  test('requests only the pages near the viewport', () => {
    expect(requestPaths.filter((path) => path === '/shifts').length).toBeLessThanOrEqual(2);
  });

  test('refreshes an earlier page when the worker scrolls back to it', async ({ page }) => {
    await scrollToRow(page, /Cleaner/, -20_000);

    await expect(button(page, /Cleaner/)).toContainText('$20.00/h');
  });
});
