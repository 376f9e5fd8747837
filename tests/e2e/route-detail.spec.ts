import { CAR, postRoute, requestSeat, seatRider } from '../backend/support/carpool';
import { signInThroughScreens } from './support/account-steps';
import { expect, test } from './support/fixtures';
import { getRequestCard, getResultCards, runSearch } from './support/rider-steps';

const getRequestButton = (page) => page.getByRole('button', { name: 'Request seat' });

test('a request carries the chosen days and the note, and leads to My Requests', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser({ displayName: 'Diego' });
  const route = await postRoute(driver, { days: [1, 2, 3] });
  const page = await openApp(
    await world.createUser({ defaultRole: 'driver' }),
    `/route/${route.id}`,
  );

  await page.getByRole('checkbox', { name: 'Tuesday' }).uncheck();
  await page.getByLabel('Note to the driver').fill('I can meet at the bus stop');
  await getRequestButton(page).click();

  await expect(getRequestCard(page, 'Diego')).toContainText('Pending');
  const { items } = await driver.call('GET /api/requests', { query: { as: 'driver' } });
  expect(items).toMatchObject([{ days: [1, 3], note: 'I can meet at the bus stop' }]);
});

test('asking again after a lost response and a decline sends a new request', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser({ displayName: 'Diego' });
  const page = await openApp(await world.createUser(), `/route/${(await postRoute(driver)).id}`);
  await page.route(
    '**/api/routes/*/requests',
    async (interception) => {
      await interception.fetch();
      await interception.abort();
    },
    { times: 1 },
  );
  await getRequestButton(page).click();
  await page.getByText('You already asked for a seat').waitFor();
  const { items } = await driver.call('GET /api/requests', { query: { as: 'driver' } });
  await driver.call('POST /api/requests/:id/decline', { params: { id: items[0].id }, body: {} });

  await getRequestButton(page).click();

  await expect(getRequestCard(page, 'Diego').first()).toContainText('Pending');
});

test('a full day is not preselected, and choosing it shows a warning', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser();
  const route = await postRoute(driver, { seats: 1 });
  await seatRider(driver, await world.createUser(), route, { days: [1] });
  const page = await openApp(await world.createUser(), `/route/${route.id}`);
  await expect(page.getByRole('img', { name: 'Monday: Full' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Monday' })).not.toBeChecked();

  await page.getByRole('checkbox', { name: 'Monday' }).check();

  await expect(page.getByText('Full right now: Mon.')).toBeVisible();
  await expect(getRequestButton(page)).toBeEnabled();
});

test('the car and record are public, and the plate appears on acceptance', async ({
  world,
  openApp,
}) => {
  const driver = await world.createUser({ car: CAR });
  const rider = await world.createUser();
  const request = await requestSeat(rider, await postRoute(driver));
  const page = await openApp(rider, `/route/${request.routeId}`);
  await expect(page.getByText('Toyota Corolla, Gray')).toBeVisible();
  await expect(page.getByText('Member since March 2027')).toBeVisible();
  await expect(page.getByText(CAR.plate)).toBeHidden();

  await driver.call('POST /api/requests/:id/accept', { params: { id: request.id } });

  await expect(page.getByRole('main').getByText(`Plate ${CAR.plate}`)).toBeVisible();
});

const UNREQUESTABLE_ROUTES = [
  {
    description: 'an already requested route',
    changeRoute: ({ rider, route }) => requestSeat(rider, route),
    expectedText: 'You already asked for a seat',
  },
  {
    description: 'a paused route',
    changeRoute: ({ driver, route }) =>
      driver.call('PATCH /api/routes/:id', {
        params: { id: route.id },
        body: { status: 'paused' },
      }),
    expectedText: 'This route is paused.',
  },
  {
    description: 'a deleted route',
    changeRoute: ({ driver, route }) =>
      driver.call('DELETE /api/routes/:id', { params: { id: route.id } }),
    expectedText: 'This route is no longer available',
  },
];

for (const { description, changeRoute, expectedText } of UNREQUESTABLE_ROUTES) {
  test(`${description} says why it takes no request`, async ({ world, openApp }) => {
    const driver = await world.createUser();
    const rider = await world.createUser();
    const route = await postRoute(driver);
    await changeRoute({ driver, rider, route });

    const page = await openApp(rider, `/route/${route.id}`);

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(getRequestButton(page)).toBeHidden();
  });
}

test('a driver’s own route offers editing instead of a request', async ({ world, openApp }) => {
  const driver = await world.createUser();
  const page = await openApp(driver, `/route/${(await postRoute(driver)).id}`);

  await expect(page.getByRole('button', { name: 'Edit route' })).toBeVisible();
  await expect(getRequestButton(page)).toBeHidden();
});

test('going back with an unsent note asks first', async ({ world, openApp }) => {
  const route = await postRoute(await world.createUser());
  const page = await openApp(await world.createUser(), `/route/${route.id}`);
  await page.getByLabel('Note to the driver').fill('Hello');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Note to the driver')).toHaveValue('Hello');
});

test('a shared link opens its route after sign-in', async ({ world, openApp }) => {
  const route = await postRoute(await world.createUser());
  const recipient = await world.createUser();
  const senderPage = await openApp(await world.createUser(), `/route/${route.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await senderPage.getByRole('button', { name: 'Share this route' }).click();
  await expect(senderPage.getByText('Copied.')).toBeVisible();
  const [link] = /http\S+/.exec(await senderPage.evaluate(() => navigator.clipboard.readText()));

  const page = await openApp(null, new URL(link).pathname);
  await signInThroughScreens(page, world.outbox, recipient.contact);

  await expect(
    page.getByRole('heading', { name: `From ${route.originLabel} to ${route.destLabel}` }),
  ).toBeVisible();
  await expect(getRequestButton(page)).toBeEnabled();
});

test('blocking the driver returns to results without their route', async ({ world, openApp }) => {
  await postRoute(await world.createUser({ displayName: 'Diego' }));
  const page = await openApp(await world.createUser());
  await runSearch(page);
  await getResultCards(page).click();

  await page.getByRole('button', { name: 'Block or report' }).click();
  await page.getByRole('button', { name: 'Block Diego' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No rides within 5 km yet' })).toBeVisible();
});
