import type { Locator, Page } from '@playwright/test';
import { button } from './fixtures';

export const getBookButton = (page: Page) => button(page, /^(Book|Reservar) · /);

const API_PATH_PATTERN = /^\/(health|me|shifts|bookings|waitlist)\b/;
const isApiUrl = (url: URL) => API_PATH_PATTERN.test(url.pathname);

/** Aborts API requests while the app's static files stay reachable. */
export const blockApi = (page: Page) => page.route(isApiUrl, (route) => route.abort());

/** Lets the next booking request reach the server, and aborts its response. */
export function dropBookingResponse(page: Page) {
  return page.route(
    '**/shifts/*/book',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Swipes left across `target` with touch events. */
export async function swipeLeft(target: Locator, distance: number) {
  const page = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  const x = box.x + box.width - 10;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let offset = 10; offset <= distance; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - offset, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
