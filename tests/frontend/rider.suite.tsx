import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { clearSession } from '@/services/session';
import { postRoute, requestSeat, seatRider } from '../backend/support/carpool';
import { createUser, pressControl, renderApp, signIn } from './support/app';
import { dropNextResponse } from './support/request-faults';

test('sharing a route hands its link to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const route = await postRoute(await createUser({ displayName: 'Rosa' }));
  await renderApp(await createUser({ displayName: 'Ana' }), `/route/${route.id}`);

  await pressControl('Share this route');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/route/${route.id}`) });
});

test('a rider cancels a request with a reason', async () => {
  const rider = await createUser({ displayName: 'Ana' });
  await requestSeat(rider, await postRoute(await createUser({ displayName: 'Rosa' })));
  await renderApp(rider, '/requests');

  await pressControl('Cancel');
  await pressControl(/My schedule changed/, 'radio');
  await pressControl('Cancel request');

  expect(await screen.findByText('Cancelled requests')).toBeOnTheScreen();
  const { items } = await rider.call('GET /api/requests', { query: { as: 'rider' } });
  expect(items).toMatchObject([{ status: 'cancelled', declineReason: 'My schedule changed' }]);
});

describe('a pending request with a full day', () => {
  let driver;
  let rider;

  beforeEach(async () => {
    driver = await createUser({ displayName: 'Rosa', defaultRole: 'driver' });
    rider = await createUser({ displayName: 'Ana' });
    const route = await postRoute(driver, { seats: 1 });
    await seatRider(driver, await createUser({ displayName: 'Luis' }), route, { days: [2] });
    await requestSeat(rider, route);
  });

  test('names that day to the rider', async () => {
    await renderApp(rider, '/requests');

    expect(await screen.findByText(/^Full right now: Tue\./)).toBeOnTheScreen();
  });

  test('leads the driver to the editor, which clears the refusal', async () => {
    await renderApp(driver, '/requests');
    await pressControl('Accept');
    await screen.findByText(/^No seat is left/);

    await pressControl('Edit route');
    await pressControl('Back');

    await screen.findByText(/^Full on Tuesday/);
    expect(screen.queryByText(/^No seat is left/)).toBeNull();
  });
});

test('the next account opens on Home, not on the route that the previous account had open', async () => {
  const route = await postRoute(await createUser({ displayName: 'Rosa' }));
  const nextRider = await createUser({ displayName: 'Luis' });
  await renderApp(await createUser({ displayName: 'Ana' }), `/route/${route.id}`);
  await screen.findByText('Request seat');

  await act(clearSession);
  await act(() => signIn(nextRider));

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('dropping a day can be retried after a lost response', async () => {
  const rider = await createUser({ displayName: 'Luis' });
  const route = await postRoute(await createUser({ displayName: 'Marta' }));
  await requestSeat(rider, route, { days: [1, 2] });
  await renderApp(rider, '/requests');
  await pressControl('Drop a day');
  await pressControl('Monday', 'checkbox');
  dropNextResponse('PATCH /api/requests/:id');
  await pressControl('Drop Monday');
  await waitFor(() => expect(screen.queryAllByRole('checkbox').length).toBe(1));

  await pressControl('Drop Monday');

  expect(await screen.findByText('Your days are updated')).toBeOnTheScreen();
});
