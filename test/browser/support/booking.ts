import type { Page } from '@playwright/test';
import { button } from './fixtures';

export const getBookButton = (page: Page) => button(page, /^(Book|Reservar) · /);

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
