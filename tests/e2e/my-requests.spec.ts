import { postRoute, requestSeat, seatRider } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { getRequestCard } from './support/rider-steps';

async function createSeat(world) {
  const driver = await world.createUser({ displayName: 'Diego' });
  const rider = await world.createUser();
  return { driver, rider, request: await seatRider(driver, rider, await postRoute(driver)) };
}

test('requests are grouped by status, open ones first, with the reason for a decline', async ({
  world,
  openApp,
}) => {
  const { rider } = await createSeat(world);
  await requestSeat(rider, await postRoute(await world.createUser()));
  const decliningDriver = await world.createUser({ displayName: 'Nora' });
  const { id } = await requestSeat(rider, await postRoute(decliningDriver));
  await decliningDriver.call('POST /api/requests/:id/decline', {
    params: { id },
    body: { reason: 'Too far from my street' },
  });

  const page = await openApp(rider, '/requests');

  await expect(page.getByRole('heading')).toHaveText([
    'My requests',
    'Waiting for an answer',
    'Your seats',
    'Declined requests',
  ]);
  await expect(getRequestCard(page, 'Nora')).toContainText('Too far from my street');
});

test('an accepted request shows the agreed pickup', async ({ world, openApp }) => {
  const { driver, rider, request } = await createSeat(world);
  await driver.call('PUT /api/requests/:id/pickup', {
    params: { id: request.id },
    body: { place: 'By the pharmacy', time: '07:20' },
  });

  const page = await openApp(rider, '/requests');

  await expect(getRequestCard(page, 'Diego')).toContainText(/7:20\sAM · By the pharmacy/);
});

test('a rider drops a weekday and keeps the rest of the seat', async ({ world, openApp }) => {
  const { rider } = await createSeat(world);
  const page = await openApp(rider, '/requests');

  await page.getByRole('button', { name: 'Drop a day' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).uncheck();
  await page.getByRole('button', { name: 'Drop Fri' }).click();

  await expect(getRequestCard(page, 'Diego')).toContainText('Mon–Thu');
  const { items } = await rider.call('GET /api/requests', { query: { as: 'rider' } });
  expect(items).toMatchObject([{ status: 'accepted', days: [1, 2, 3, 4] }]);
});

test('viewing My Requests marks its updates as seen', async ({ world, openApp }) => {
  const { rider } = await createSeat(world);
  const page = await openApp(rider);

  await page.getByRole('tab', { name: 'Requests, 1 new' }).click();

  await expect(page.getByRole('tab', { name: 'Requests', exact: true })).toBeVisible();
  expect(await rider.call('GET /api/badges')).toMatchObject({ requestUpdates: 0 });
});
