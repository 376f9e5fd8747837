import { act, fireEvent, screen } from '@testing-library/react-native';
import { postRoute, requestSeat, ROUTE } from '../backend/support/carpool';
import { createPerson, enterText, pressControl, renderApp } from './support/app';

const PREFILL = new URLSearchParams({ ...ROUTE, originKind: 'corner', destKind: 'place' });

const createDriver = () => createPerson({ displayName: 'Rosa', defaultRole: 'driver' });
const listOwnRoutes = async (driver) => (await driver.call('GET /api/routes/mine')).items;

test('a driver posts a first route with the native slider', async () => {
  const driver = await createDriver();
  await renderApp(driver, `/route/new?${PREFILL}`);

  const slider = await screen.findByLabelText('Pickup area');
  await act(async () => fireEvent(slider, 'valueChange', 2.5));
  await enterText('Price per seat', '3,50');
  await pressControl('Save route');
  for (const statement of [/license/, /insured/, /anyway/])
    await pressControl(statement, 'checkbox');
  await pressControl('Confirm and save');

  await screen.findByText('1 of 2 free routes');
  expect(await listOwnRoutes(driver)).toMatchObject([{ ...ROUTE, pickupRadiusKm: 2.5 }]);
});

test('a driver edits a route', async () => {
  const driver = await createDriver();
  await postRoute(driver, { seats: 2 });
  await renderApp(driver);

  await pressControl('Edit');
  await pressControl('More seats');
  await pressControl('Save changes');

  expect(await screen.findByText('3 seats')).toBeOnTheScreen();
});

test('a driver accepts a request', async () => {
  const driver = await createDriver();
  await requestSeat(await createPerson({ displayName: 'Ana' }), await postRoute(driver));
  await renderApp(driver, '/requests');

  await pressControl('Accept');

  expect(await screen.findByText('Riding with you')).toBeOnTheScreen();
});

test('a driver chooses which routes stay active', async () => {
  const driver = await createDriver();
  await postRoute(driver, { status: 'paused' });
  await renderApp(driver, '/keep-routes');

  await pressControl(/Airport/, 'checkbox');
  await pressControl('Keep these');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a build without billing describes Pro and does not sell it', async () => {
  await renderApp(await createDriver(), '/pro');

  await screen.findByText(/Pro isn’t on sale here yet/);
  expect(screen.queryByText(/Subscribe/)).toBeNull();
});
