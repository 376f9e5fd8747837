// Without a Google Maps key, only iOS shows the results on a map.

import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { postRoute } from '../backend/support/carpool';
import { createUser, enterText, pressControl, renderApp } from './support/app';

// All suites share one backend, and no other suite posts a route from Lodi to Manteca.
const LODI_TO_MANTECA = {
  originLat: 38.13,
  originLng: -121.272,
  destLat: 37.797,
  destLng: -121.216,
};

async function choosePlace(fieldLabel, name) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await enterText('Address, corner or place', name);
  await screen.findByText(/places? found/);
  // An earlier field may already show `name`.
  await fireEventAsync.press(screen.getAllByText(name).at(-1));
}

test('a rider searches, requests a seat, and sees the driver accept', async () => {
  const displayName = `Driver ${crypto.randomUUID().slice(0, 8)}`;
  const driver = await createUser({ displayName });
  await postRoute(driver, LODI_TO_MANTECA);
  await renderApp(await createUser({ displayName: 'Ana' }));

  await choosePlace('From', 'Lodi High School');
  await choosePlace('To', 'Manteca High School');
  await pressControl('Search');
  await pressControl(new RegExp(`with ${displayName}`));
  await pressControl('Request seat');
  await screen.findByText('Waiting for an answer');
  const [request] = (await driver.call('GET /api/requests', { query: { as: 'driver' } })).items;
  await driver.call('POST /api/requests/:id/accept', { params: { id: request.id } });

  expect(await screen.findByText('Your seats')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^\d+ rides? found$/),
    { queue: true },
  );
});

test('a search from a place to itself is refused', async () => {
  await renderApp(await createUser({ displayName: 'Ana' }));
  await choosePlace('From', 'Lodi High School');
  await choosePlace('To', 'Lodi High School');

  await pressControl('Search');

  expect(await screen.findByText(/other than your starting point/)).toBeOnTheScreen();
});
