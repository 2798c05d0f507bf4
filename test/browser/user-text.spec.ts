import { expect, shown, test } from './support/fixtures';

const MARKUP = '=1+1 <script>alert(1)</script><img src=x onerror=alert(1)>';

test("markup in a worker's name is shown to operations as text", async ({ page, world, openAs }) => {
  await world.addWorker({ name: MARKUP });
  await openAs(await world.addOps(), '/app/ops/workers');
  await expect(shown(page, MARKUP)).toBeVisible();
});

test("markup in a shift's instructions is shown to a worker as text", async ({ page, world, openAs }) => {
  const shift = await world.addShift({ instructions: MARKUP });
  await openAs(await world.addWorker(), `/app/shift/${shift.id}`);
  await expect(shown(page, MARKUP)).toBeVisible();
});
