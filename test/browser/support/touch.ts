import type { Locator } from '@playwright/test';

const MOVE_EVENT_COUNT = 16;

/** Drags a finger from the center of `target` by `deltaX` and `deltaY` pixels. */
export async function swipeFrom(target: Locator, { deltaX = 0, deltaY = 0 }) {
  const page = target.page();
  await target.hover();
  const box = (await target.boundingBox())!;
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= MOVE_EVENT_COUNT; step++) {
    const fraction = step / MOVE_EVENT_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + deltaX * fraction, y: y + deltaY * fraction }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
