import { CITY_CENTER, haversineKm } from '@tuleruta/contract/geo';
import { postRoute, TRIP } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { disconnectFromServer, waitUntilStored } from './support/offline-steps';
import { choosePlace, getPlaceField, openPlacePicker } from './support/place-steps';
import { DEFAULT_SEARCH, getResultCards, runSearch } from './support/rider-steps';

const locateAt = (latitude, longitude) => ({
  geolocation: { latitude, longitude },
  permissions: ['geolocation'],
});

/** Completes the search form and gives the origin that it sends. */
async function getSubmittedOrigin(page) {
  await choosePlace(page, 'To', DEFAULT_SEARCH.destination);
  await page.getByRole('checkbox', { name: 'Monday' }).setChecked(true);
  const searchRequest = page.waitForRequest('**/api/routes/search');
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  const { originLat, originLng } = (await searchRequest).postDataJSON();
  return { lat: originLat, lng: originLng };
}

async function openPinMap(page) {
  const picker = await openPlacePicker(page, 'From');
  await picker.getByRole('button', { name: 'Choose on the map' }).click();
  await expect(picker.locator('canvas').first()).toBeVisible();
  return picker;
}

test('acceptance check 11: with location denied, a typed address still finds a route', async ({
  world,
  openApp,
}) => {
  await postRoute(await world.createUser());
  const page = await openApp(await world.createUser(), '/', { permissions: [] });
  const picker = await openPlacePicker(page, 'From');

  await picker.getByRole('button', { name: 'Use my location' }).click();

  await expect(picker.getByText(/doesn’t have permission.+Type an address/)).toBeVisible();
  await expect(picker.getByRole('textbox')).toBeFocused();
  await picker.getByRole('button', { name: 'Close' }).click();
  await runSearch(page);
  await expect(getResultCards(page)).toHaveCount(1);
});

test('a rider’s current position is searched exactly', async ({ world, openApp }) => {
  const page = await openApp(
    await world.createUser(),
    '/',
    locateAt(TRIP.originLat, TRIP.originLng),
  );
  const picker = await openPlacePicker(page, 'From');

  await picker.getByRole('button', { name: 'Use my location' }).click();

  await expect(getPlaceField(page, 'From')).toHaveAccessibleName(/^From: Near \w.+Stockton/);
  expect(await getSubmittedOrigin(page)).toEqual({ lat: TRIP.originLat, lng: TRIP.originLng });
});

test('the pin starts on the city centre', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  const picker = await openPinMap(page);

  await picker.getByRole('button', { name: 'Use this spot' }).click();

  expect(haversineKm(await getSubmittedOrigin(page), CITY_CENTER)).toBeLessThan(0.1);
});

test('a tap on the map’s top left moves the pin northwest', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  const picker = await openPinMap(page);

  await picker.getByTestId('map').click({ position: { x: 40, y: 40 } });
  await picker.getByRole('button', { name: 'Use this spot' }).click();

  const origin = await getSubmittedOrigin(page);
  expect(origin.lat).toBeGreaterThan(CITY_CENTER.lat + 0.02);
  expect(origin.lng).toBeLessThan(CITY_CENTER.lng - 0.02);
});

test('a recent place can be chosen offline after a restart', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  await choosePlace(page, 'From', 'Delta College');
  await waitUntilStored(page, 'Delta College');
  await disconnectFromServer(page);
  const picker = await openPlacePicker(page, 'To');
  await picker.getByRole('textbox').fill('delta');
  await expect(picker.getByText(/You’re offline/)).toBeVisible();

  await picker.getByRole('button', { name: 'Delta College' }).click();

  await expect(getPlaceField(page, 'To')).toHaveAccessibleName('To: Delta College, Stockton');
});
