import {
  offsetLatitude,
  postRoute,
  requestSeat,
  seatRider,
  subscribe,
} from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { disconnectFromServer, waitUntilStored } from './support/offline-steps';
import { choosePlace, getPlaceField } from './support/place-steps';
import { getRequestCard, getResultCards, getSearchedTrip, runSearch } from './support/rider-steps';

/** Posts a Monday 07:30 route whose ends lie the given distances from the default search's. */
async function postRouteAtDistance(driver, originKm: number, destinationKm: number) {
  const trip = await getSearchedTrip(driver);
  const originLat = offsetLatitude(trip.originLat, originKm);
  const destLat = offsetLatitude(trip.destLat, destinationKm);
  return postRoute(driver, {
    ...trip,
    originLat,
    destLat,
    days: [1],
    departTime: '07:30',
    seats: 2,
  });
}

test('acceptance check 2: a route 3 km from the origin and 2 km from the destination is listed', async ({
  world,
  openApp,
}) => {
  await postRouteAtDistance(await world.createUser({ displayName: 'Diego' }), 3, 2);
  const page = await openApp(await world.createUser());

  await runSearch(page);

  await expect(page.getByRole('status').getByText('1 ride found')).toBeVisible();
  await expect(getResultCards(page)).toHaveAccessibleName(
    /with Diego, Monday, Leaves 7:30\sAM, One way, 2 seats left, \$3\.50 cash to driver, .*1\.9 mi.*1\.2 mi/,
  );
  await expect(page.getByTestId('map-marker-result')).toHaveCount(1);
});

test('acceptance check 3: a route 6 km from the origin gives the empty state', async ({
  world,
  openApp,
}) => {
  await postRouteAtDistance(await world.createUser(), 6, 2);
  const page = await openApp(await world.createUser());

  await runSearch(page);

  await expect(page.getByRole('heading', { name: 'No rides within 5 km yet' })).toBeVisible();
  await expect(page.getByText(/try widening your time window/i)).toBeVisible();
  await expect(getResultCards(page)).toHaveCount(0);
});

test('acceptance check 4: a Pro route comes before a closer one, with a badge', async ({
  world,
  openApp,
}) => {
  const proDriver = await world.createUser({ displayName: 'Paula' });
  await subscribe(proDriver);
  await postRouteAtDistance(proDriver, 3, 2);
  await postRouteAtDistance(await world.createUser({ displayName: 'Frank' }), 1, 1);
  const page = await openApp(await world.createUser());

  await runSearch(page);

  await expect(getResultCards(page)).toHaveText([/Paula.*PRO/, /Frank(?!.*PRO)/]);
});

test('a search without places or days shows each error beside its field', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.createUser());
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).uncheck();
  }

  await page.getByRole('button', { name: 'Search', exact: true }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'From: This is required.',
    'To: This is required.',
    'Days: Choose at least one day.',
  ]);
});

test('swapping moves a place to the empty field', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  await choosePlace(page, 'From', 'Delta College');

  await page.getByRole('button', { name: 'Swap start and destination' }).click();

  await expect(getPlaceField(page, 'To')).toContainText('Delta College');
  await expect(getPlaceField(page, 'From')).not.toContainText('Delta College');
});

test('a result names the searched days that are full', async ({ world, openApp }) => {
  const driver = await world.createUser();
  await seatRider(driver, await world.createUser(), await postRoute(driver, { seats: 1 }), {
    days: [1],
  });
  const page = await openApp(await world.createUser());

  await runSearch(page, { days: [1, 2] });

  await expect(getResultCards(page)).toContainText('1 seat left (full Mon)');
});

test('an empty search says how many rides a wider time finds, and shows them in one tap', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser();
  await postRoute(driver, { departTime: '08:20' });
  await postRoute(driver, { departTime: '06:35' });
  const page = await openApp(await world.createUser());
  await runSearch(page);

  await page.getByRole('button', { name: 'Widen the time: 2 rides' }).click();

  await expect(getResultCards(page)).toHaveCount(2);
});

test('an alert is a shortcut to its search until it is removed', async ({ world, openApp }) => {
  await postRoute(await world.createUser(), { departTime: '08:20' });
  const rider = await world.createUser();
  const page = await openApp(rider);
  await runSearch(page);
  await page.getByRole('button', { name: 'Alert me' }).click();
  await expect(page.getByText('Your alert is on.')).toBeVisible();
  await page.getByRole('button', { name: /^Widen the time/ }).click();
  await expect(getResultCards(page)).toHaveCount(1);

  await page.getByRole('button', { name: /^Search alert: From .*Delta College/ }).click();
  await expect(page.getByRole('button', { name: /^Change search/ })).toContainText(
    /7:00\sAM to 8:00\sAM/,
  );

  await page.getByRole('button', { name: /^Remove alert/ }).click();
  await expect(page.getByRole('group', { name: 'Your alerts' })).toBeHidden();
  expect((await rider.call('GET /api/alerts')).items).toEqual([]);
});

test('a search that has results can be saved as an alert', async ({ world, openApp }) => {
  await postRoute(await world.createUser());
  const page = await openApp(await world.createUser());
  await runSearch(page);

  await page.getByRole('button', { name: 'Alert me of new rides' }).click();

  await expect(page.getByText('Your alert is on.')).toBeVisible();
});

test('a returning rider gets from opening the app to a sent request within four taps', async ({
  world,
  openApp,
}) => {
  await postRoute(await world.createUser({ displayName: 'Diego' }));
  const rider = await world.createUser();
  const page = await openApp(rider);
  await runSearch(page, { days: [1, 3] });
  await expect(getResultCards(page)).toHaveCount(1);

  await page.reload();
  await getResultCards(page).click();
  await page.getByRole('button', { name: 'Request seat' }).click();

  await expect(getRequestCard(page, 'Diego')).toContainText('Pending');
  const { items } = await rider.call('GET /api/requests', { query: { as: 'rider' } });
  expect(items).toMatchObject([{ days: [1, 3] }]);
});

test('a route opens from the results before the server answers', async ({ world, openApp }) => {
  const route = await postRoute(await world.createUser());
  const page = await openApp(await world.createUser());
  await runSearch(page);
  await page.route(`**/api/routes/${route.id}`, () => undefined);

  await getResultCards(page).click();

  await expect(page.getByRole('img', { name: 'Friday: 2 seats left' })).toBeVisible();
});

test('a cold start offline shows the last search and the requests, read-only', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser({ displayName: 'Diego' });
  const rider = await world.createUser();
  await postRoute(driver);
  const request = await requestSeat(rider, await postRoute(driver, { departTime: '15:00' }));
  const page = await openApp(rider);
  await runSearch(page);
  await expect(getResultCards(page)).toHaveCount(1);
  await waitUntilStored(page, 'originDistanceKm');
  await waitUntilStored(page, request.id);

  await disconnectFromServer(page);

  await expect(page.getByRole('status').getByText('You’re offline.')).toBeVisible();
  await getResultCards(page).click();
  await expect(page.getByRole('button', { name: 'Request seat' })).toBeDisabled();
  await expect(page.getByText('You need a connection to do this.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(
    getRequestCard(page, 'Diego').getByRole('button', { name: 'Cancel' }),
  ).toBeDisabled();
});

test('offering an empty search as a route fills in the editor', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  await runSearch(page, { days: [2] });

  await page.getByRole('button', { name: 'Offer this route' }).click();

  await expect(getPlaceField(page, 'From')).toContainText('Delta College');
  await expect(getPlaceField(page, 'To')).toContainText('Stockton Airport');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Tuesday');
});
