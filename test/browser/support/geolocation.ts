import type { Page } from '@playwright/test';
import type { Point } from '@relevo/domain/geo';

export async function grantLocation(page: Page, { lat, lng }: Point, accuracyM = 12) {
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
  await page.context().grantPermissions(['geolocation']);
}

/** Chromium denies every permission that is absent from the granted list. */
export async function denyLocation(page: Page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

/** Makes the next position request never call back, as on a device with no satellite signal. */
export async function stallNextLocationRequest(page: Page) {
  await page.evaluate(() => {
    const { getCurrentPosition } = navigator.geolocation;
    navigator.geolocation.getCurrentPosition = () => {
      navigator.geolocation.getCurrentPosition = getCurrentPosition;
    };
  });
}
