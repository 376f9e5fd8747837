import { postRoute } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { runSearch } from './support/rider-steps';

async function openRouteDetail(world, openApp) {
  const route = await postRoute(await world.createUser());
  return openApp(await world.createUser(), `/route/${route.id}`);
}

test('route detail shows the pickup circle and the destination', async ({ world, openApp }) => {
  const page = await openRouteDetail(world, openApp);

  await expect(page.locator('.pickup-circle')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('map-marker-destination')).toBeInViewport();
});

test('the map loads nothing from another host', async ({ world, openApp }) => {
  const page = await openRouteDetail(world, openApp);
  await expect(page.getByTestId('map-marker-destination')).toBeVisible();

  const origins = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).origin),
  );

  expect([...new Set(origins)]).toEqual([world.url]);
});

test('a tap on a marker selects its route', async ({ world, openApp }) => {
  await postRoute(await world.createUser());
  const page = await openApp(await world.createUser());
  await runSearch(page);

  await page.getByTestId('map-marker-result').click({ force: true });

  await expect(page.getByTestId('map-marker-selectedResult')).toBeVisible();
});

test('the map’s code is downloaded again after a failure', async ({ world, openApp }) => {
  await postRoute(await world.createUser());
  const page = await openApp(await world.createUser());
  await page.route('**/leaflet-map-*.js', (route) => route.abort(), { times: 1 });

  await runSearch(page);

  await expect(page.getByTestId('map-marker-result')).toBeVisible();
});
