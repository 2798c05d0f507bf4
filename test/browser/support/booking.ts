import type { Page } from '@playwright/test';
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
