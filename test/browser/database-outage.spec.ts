import { startDeployment, type Deployment } from '../faults/support/deployment';
import { getBookButton } from './support/booking';
import { test as baseTest, button, expect, shown } from './support/fixtures';

const OFFLINE_BANNER = 'Offline — showing saved shifts';

const test = baseTest.extend<{ deployment: Deployment }>({
  worldOptions: { realTime: true },
  async deployment({ world }, provide) {
    const deployment = await startDeployment(world.databaseUrl);
    await provide(deployment);
    await deployment.close();
  },
  baseURL: ({ deployment }, provide) => provide(deployment.url),
});

test('the app stays signed in through a database outage and recovers by itself', async ({
  page,
  world,
  deployment,
  openAs,
}) => {
  await world.addShift();
  await openAs(await world.addWorker());
  await expect(button(page, /Canal Street Depot/)).toBeVisible();

  deployment.databaseProxy.startOutage('refusing');
  await page.reload();
  await expect(shown(page, OFFLINE_BANNER)).toBeVisible();

  await world.addShift({ site: await world.addSite({ name: 'Harbor Hall' }), inHours: 120 });
  deployment.databaseProxy.endOutage();
  await expect(shown(page, OFFLINE_BANNER)).toBeHidden();
  await button(page, /Harbor Hall/).click();
  await getBookButton(page).click();
  await expect(shown(page, "You're booked!")).toBeVisible();
});
