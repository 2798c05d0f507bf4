import type { Page } from '@playwright/test';

export const getShiftRows = (page: Page) => page.getByRole('button', { name: /\d\skm.*\/h/ });

export const getDayTile = (page: Page, name: string) => page.getByRole('radio', { name });

/** Returns the array to which the path of each later API request is appended. */
export function recordApiRequests(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'fetch') paths.push(new URL(request.url()).pathname);
  });
  return paths;
}

/** Call before navigating. Resolves when the server has accepted the app's socket.io connection. */
export function waitForLiveConnection(page: Page) {
  const CONNECT_PACKET_PREFIX = '40';
  return new Promise<void>((resolve) => {
    page.on('websocket', (socket) => {
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(CONNECT_PACKET_PREFIX)) resolve();
      });
    });
  });
}
