import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { invalidateTopics } from '@/services/api/invalidation';
import { postRoute, requestSeat, ROUTE } from '../backend/support/carpool';
import { listOwnRoutes } from '../backend/support/route-api';
import { createUser, enterText, pressControl, renderApp } from './support/app';
import { failRequests } from './support/request-faults';

const PREFILL = new URLSearchParams({ ...ROUTE, originKind: 'corner', destKind: 'place' });
const OFFERS = [{ plan: 'monthly', priceDollars: 2.99 }];

const createDriver = () => createUser({ displayName: 'Rosa', defaultRole: 'driver' });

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
  expect(await listOwnRoutes(driver)).toMatchObject([{ pickupRadiusKm: 2.5, pricePerSeat: 3.5 }]);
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

test('an empty form names every missing field', async () => {
  await renderApp(await createDriver(), '/route/new');

  await pressControl('Save route');

  expect(
    await screen.findByText('Check: From, To, Days, Departure, Price per seat.'),
  ).toBeOnTheScreen();
});

test('a price far above the fair share gets a remark and a one-tap correction', async () => {
  await renderApp(await createDriver(), `/route/new?${PREFILL}`);
  await enterText('Price per seat', '25');
  await screen.findByText(/far above a fair share of about \$2\./);

  await pressControl('Use $2');

  expect(screen.getByLabelText('Price per seat')).toHaveDisplayValue('2');
});

describe('the draft of a new route', () => {
  async function restartIntoEditor() {
    await cleanupAsync();
    await renderApp(null, '/route/new');
  }

  beforeEach(async () => {
    const driver = await createUser({ displayName: 'Rosa', confirmDriver: true });
    await renderApp(driver, `/route/new?${PREFILL}`);
    await enterText('Price per seat', '4');
  });

  test('survives a restart', async () => {
    await restartIntoEditor();

    expect(await screen.findByLabelText('Price per seat')).toHaveDisplayValue('4');
    expect(screen.getByText(ROUTE.destLabel)).toBeOnTheScreen();
  });

  test('is emptied by Start over', async () => {
    await restartIntoEditor();

    await pressControl('Start over');

    expect(screen.getByLabelText('Price per seat')).toHaveDisplayValue('');
  });

  test('is deleted by Discard', async () => {
    await pressControl('Back');
    await pressControl('Discard');

    await restartIntoEditor();

    expect(await screen.findByLabelText('Price per seat')).toHaveDisplayValue('');
  });

  test('is deleted once the route is saved', async () => {
    await pressControl('Save route');
    await screen.findByText('1 of 2 free routes');

    await pressControl('Add route');

    expect(await screen.findByLabelText('Price per seat')).toHaveDisplayValue('');
  });
});

test('the editor reopens with the saved values', async () => {
  const driver = await createDriver();
  await renderApp(driver, `/route/${(await postRoute(driver)).id}/edit`);
  await enterText('Price per seat', '4.5');
  await pressControl('Save changes');

  await pressControl('Edit');

  expect(await screen.findByLabelText('Price per seat')).toHaveDisplayValue('4.50');
});

test('an edit keeps a change made meanwhile on another device', async () => {
  const driver = await createDriver();
  const { id } = await postRoute(driver);
  await renderApp(driver, `/route/${id}/edit`);
  await enterText('Price per seat', '4');
  await driver.call('PATCH /api/routes/:id', { params: { id }, body: { status: 'paused' } });

  await pressControl('Save changes');

  await screen.findByText('My routes');
  expect(await listOwnRoutes(driver)).toMatchObject([{ pricePerSeat: 4, status: 'paused' }]);
});

test('deleting from the editor returns to My Routes', async () => {
  const driver = await createDriver();
  await renderApp(driver, `/route/${(await postRoute(driver)).id}/edit`);

  await pressControl('Delete route');
  await pressControl('Delete');

  expect(await screen.findByText('Share a trip you already make')).toBeOnTheScreen();
});

test('a paused route resumes without a confirmation', async () => {
  const driver = await createDriver();
  await postRoute(driver, { status: 'paused' });
  await renderApp(driver);

  await pressControl('Route options');
  await pressControl(/Resume route/);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a pending request shows the record, the note and the seats left', async () => {
  const driver = await createDriver();
  const rider = await createUser({ displayName: 'Ana' });
  await requestSeat(rider, await postRoute(driver), { note: 'I can wait at the corner' });

  await renderApp(driver, '/requests');

  expect(await screen.findByText('No completed rides yet')).toBeOnTheScreen();
  expect(screen.getByText('I can wait at the corner')).toBeOnTheScreen();
  expect(screen.getByText('2 seats left')).toBeOnTheScreen();
});

test('a request from a deleted account has no Message button', async () => {
  const driver = await createDriver();
  const rider = await createUser({ displayName: 'Ana' });
  await requestSeat(rider, await postRoute(driver));
  await rider.call('DELETE /api/me');

  await renderApp(driver, '/requests');

  await screen.findByText('Deleted user');
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a driver accepts a request', async () => {
  const driver = await createDriver();
  await requestSeat(await createUser({ displayName: 'Ana' }), await postRoute(driver));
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

test('the routes to keep load on a retry after a failure', async () => {
  const driver = await createDriver();
  await postRoute(driver);
  const restoreRequests = failRequests('GET /api/routes/mine');
  await renderApp(driver, '/keep-routes');
  await screen.findByText('This didn’t load');

  restoreRequests();
  await pressControl('Try again');

  expect(await screen.findByRole('checkbox', { name: /Airport/ })).toBeOnTheScreen();
});

test('a failed refresh of the routes to keep warns and preserves the selection', async () => {
  const driver = await createDriver();
  await postRoute(driver, { status: 'paused' });
  await renderApp(driver, '/keep-routes');
  await pressControl(/Airport/, 'checkbox');

  failRequests('GET /api/routes/mine');
  await act(() => invalidateTopics(['routes']));

  expect(await screen.findByText(/^We couldn’t refresh this list/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Airport/ })).toBeChecked();
});

test('a Pro driver is told of routes that are still paused', async () => {
  const driver = await createDriver();
  await postRoute(driver, { status: 'paused' });
  const purchase = await driver.call('POST /dev/store/purchases', { body: { plan: 'monthly' } });
  await driver.call('POST /api/subscription', { body: { receipt: purchase.receipt } });

  await renderApp(driver, '/pro');

  expect(await screen.findByText(/^1 route is paused/)).toBeOnTheScreen();
});

test('a build without billing describes Pro and does not sell it', async () => {
  await renderApp(await createDriver(), '/pro');

  await screen.findByText(/Pro isn’t on sale here yet/);
  expect(screen.queryByText(/Subscribe/)).toBeNull();
});

test('Restore says when there is nothing to restore', async () => {
  const billing = { getPlans: async () => OFFERS, restore: async () => null };
  await renderApp(await createDriver(), '/pro', { billing });

  await pressControl('Restore purchases');

  expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
});

test('a store failure during a purchase is reported as the store’s', async () => {
  const billing = {
    getPlans: async () => OFFERS,
    purchase: () => Promise.reject(new Error('Store disconnected')),
  };
  await renderApp(await createDriver(), '/pro', { billing });

  await pressControl('Subscribe · $2.99 a month');

  expect(await screen.findByText(/We couldn’t reach the store/)).toBeOnTheScreen();
});
