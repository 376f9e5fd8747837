import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { invalidateTopics } from '@/services/api/invalidation';
import { listRides, setPickup, skipDate } from '../backend/rides/support';
import { CAR, postRoute } from '../backend/support/carpool';
import { createDailyCarpool, pressControl, renderApp } from './support/app';
import { failRequests } from './support/request-faults';

test('three taps from Home complete today without the rider who stayed home', async () => {
  const { driver, rider, addRider } = await createDailyCarpool();
  await addRider({}, { displayName: 'Sokha' });
  await renderApp(driver);

  await pressControl('Mark today completed');
  await pressControl(/Sokha/, 'checkbox');
  await pressControl('Confirm 1 rider');

  await screen.findByText('Ride completed: +10 points');
  expect((await driver.call('GET /api/completions')).items).toMatchObject([{ riderId: rider.id }]);
});

test("a single retry reloads both a driver's routes and the next drive", async () => {
  const { driver } = await createDailyCarpool();
  const restoreRequests = failRequests('GET /api/routes/mine', 'GET /api/rides');
  await renderApp(driver);
  await pressControl('Driver', 'radio');
  await screen.findByText('This didn’t load');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  restoreRequests();
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('My routes')).toBeOnTheScreen();
  expect(await screen.findByTestId('next-ride')).toBeOnTheScreen();
});

test("after a failed refresh, a single retry reloads a driver's routes with the rides", async () => {
  const { driver } = await createDailyCarpool();
  await renderApp(driver);
  await pressControl('Driver', 'radio');
  await screen.findByText('My routes');
  await screen.findByTestId('next-ride');
  const restoreRequests = failRequests('GET /api/routes/mine', 'GET /api/rides');
  await postRoute(driver, { destLabel: 'Cannery' });
  await act(() => invalidateTopics(['routes', 'rides']));
  await screen.findByText(/^Last updated/);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  restoreRequests();
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Cannery')).toBeOnTheScreen();
});

test('a single retry on My week reloads the skipped dates with the rides', async () => {
  const { rider, route } = await createDailyCarpool();
  const [, { date: tomorrow }] = await listRides(rider);
  await skipDate(rider, route, tomorrow);
  const restoreSkipRequests = failRequests('GET /api/skips');
  await renderApp(rider, '/week');
  await screen.findByRole('button', { name: 'Try again' });
  restoreSkipRequests();
  const restoreRequests = failRequests('GET /api/skips', 'GET /api/rides');
  await act(() => invalidateTopics(['rides']));
  await screen.findByText(/^Last updated/);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  restoreRequests();
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Skipped dates')).toBeOnTheScreen();
});

test('completing a ride before its departure warns that it is final', async () => {
  const { driver } = await createDailyCarpool({ departTime: '23:59' });
  await renderApp(driver, '/week');

  await pressControl('Mark today completed');

  expect(await screen.findByText(/^This ride hasn’t left yet/)).toBeOnTheScreen();
});

test("a ride's details go to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { driver, rider } = await createDailyCarpool();
  await driver.call('PATCH /api/me', { body: { car: CAR } });
  await setPickup(driver, rider, { place: 'The library', time: '07:20' });
  await renderApp(rider, '/week');

  await pressControl('Share ride');

  expect(share.mock.lastCall[0].message).toMatch(
    /7:20\sAM\nFrom The library to .*\nOne way\nDriver: Marta\nCar: .*8ABC123$/,
  );
});

test('a phone without a webcal handler is told to copy the calendar link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
  await renderApp((await createDailyCarpool()).rider, '/week');
  await pressControl(/^Add to calendar/);
  await pressControl('Create my private link');
  await pressControl('Open in my calendar');
  expect(await screen.findByText(/Copy the link and add it/)).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\/.*\.ics$/));
});
