import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Share } from 'react-native';
import { clearSession, startSession } from '@/services/session';
import { postRoute, requestSeat } from '../backend/support/carpool';
import { createPerson, enterText, pressControl, renderApp } from './support/app';

// Other test files share the backend, and none of them posts a route from Lodi to Manteca.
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
  await pressControl(new RegExp(`^${name}`));
}

test('a rider searches, requests a seat, and sees the driver accept', async () => {
  const displayName = `Driver ${crypto.randomUUID().slice(0, 8)}`;
  const driver = await createPerson({ displayName });
  await postRoute(driver, LODI_TO_MANTECA);
  await renderApp(await createPerson({ displayName: 'Ana' }));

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

test('sharing a route hands its link to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const route = await postRoute(await createPerson({ displayName: 'Rosa' }));
  await renderApp(await createPerson({ displayName: 'Ana' }), `/route/${route.id}`);

  await pressControl('Share this route');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/route/${route.id}`) });
});

test('a rider cancels a request', async () => {
  const rider = await createPerson({ displayName: 'Ana' });
  await requestSeat(rider, await postRoute(await createPerson({ displayName: 'Rosa' })));
  await renderApp(rider, '/requests');

  await pressControl('Cancel');
  await pressControl('Cancel request');

  expect(await screen.findByText('Cancelled requests')).toBeOnTheScreen();
});

test('the next account opens on Home, not on the route that the previous account had open', async () => {
  const route = await postRoute(await createPerson({ displayName: 'Rosa' }));
  const nextRider = await createPerson({ displayName: 'Luis' });
  await renderApp(await createPerson({ displayName: 'Ana' }), `/route/${route.id}`);
  await screen.findByText('Request seat');

  await act(clearSession);
  await act(async () => startSession(nextRider.token, await nextRider.call('GET /api/me')));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
