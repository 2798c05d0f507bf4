import type { Page } from '@playwright/test';

type BlockMode = 'abort' | 'hang';

/** Makes every later API request fail (`abort`) or stay pending (`hang`). The app's own files still load. */
export async function blockApi(page: Page, mode: BlockMode = 'abort') {
  await page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'fetch') await route.continue();
    else if (mode === 'abort') await route.abort();
  });
}

/** Like `blockApi`, and later sockets never reach the server. */
export async function blockApiAndSockets(page: Page, mode: BlockMode) {
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await blockApi(page, mode);
}
