import { createCarpool, listSkippedDates, setPickup, skipDate } from '../backend/rides/support';
import { CAR, postRoute } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { disconnectFromServer, waitUntilStored } from './support/offline-steps';
import {
  getDialogButton,
  getNextRide,
  getScheduledRide,
  skipSelectedRide,
} from './support/ride-steps';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function createDetailedCarpool(world) {
  const carpool = await createCarpool(world);
  await carpool.driver.call('PATCH /api/me', { body: { car: CAR } });
  await setPickup(carpool.driver, carpool.rider, { place: 'The library', time: '07:20' });
  return carpool;
}

test('Home leads with the next ride, one tap from its chat', async ({ world, openApp }) => {
  const { rider, route } = await createDetailedCarpool(world);
  const page = await openApp(rider);

  for (const expected of [
    /Today · 7:20\sAM/,
    'The library',
    route.destLabel,
    'Bring $3.50 in cash',
    'Toyota Corolla',
    '8ABC123',
  ])
    await expect(getNextRide(page)).toContainText(expected);
  await page.getByRole('button', { name: 'Message Marta' }).click();
  await expect(page).toHaveURL(`/chat/${rider.request.conversationId}`);
});

test('Home and My week show the ride back in the middle of a night shift', async ({
  world,
  openApp,
}) => {
  const { rider } = await createCarpool(world, { departTime: '22:00', returnTime: '06:30' });
  await world.setClock('2027-03-02T03:00:00-08:00');
  const page = await openApp(rider);
  await expect(getNextRide(page)).toContainText(/Your ride back.*Today · 6:30\sAM/);
  await page.getByRole('button', { name: 'My week' }).click();
  await expect(page.getByText(/^Returns today, 6:30\sAM/)).toBeVisible();
});

test("a rider acknowledges a driver's skip, and the driver sees it", async ({ world, openApp }) => {
  const { driver, rider } = await createCarpool(world);
  const [driverPage, riderPage] = [await openApp(driver, '/week'), await openApp(rider)];
  await skipSelectedRide(driverPage);
  await expect(getScheduledRide(driverPage)).toContainText('Hasn’t seen it yet');

  await expect(riderPage.getByRole('main')).toContainText('Marta can’t drive on Monday, March 1');
  await expect(getNextRide(riderPage)).toContainText('Tomorrow');
  await riderPage.getByRole('button', { name: 'Got it' }).click();
  await expect(getScheduledRide(driverPage)).toContainText('Has seen that you can’t go');
});

test('a skip is undone from the same ride', async ({ world, openApp }) => {
  const { rider } = await createCarpool(world);
  const page = await openApp(rider, '/week');
  await page.getByRole('radio', { name: /March 10/ }).click();
  await skipSelectedRide(page);
  expect(await listSkippedDates(rider)).toEqual(['2027-03-10']);

  await page.getByRole('button', { name: 'I can go after all' }).click();
  await expect(getScheduledRide(page)).toContainText('You ride');
  expect(await listSkippedDates(rider)).toEqual([]);
});

test('a holiday skips each route that runs in it, and is undone in one tap', async ({
  world,
  openApp,
}) => {
  const { rider, route } = await createCarpool(world);
  await postRoute(rider, { days: [6], destLabel: 'Saturday market' });
  const page = await openApp(rider, '/week');
  await page.getByRole('button', { name: 'Skip several days' }).click();
  await page.getByLabel('First day off').selectOption('2027-04-05');
  await page.getByLabel('Last day off').selectOption('2027-04-09');
  await getDialogButton(page, 'Skip these days').click();
  await expect(page.getByTestId('skipped-dates')).toContainText('Apr 5 – Apr 9');
  expect((await rider.call('GET /api/skips')).items).toMatchObject([{ routeId: route.id }]);

  await page.getByRole('button', { name: 'Undo skipping Apr 5 – Apr 9' }).click();
  await expect(page.getByTestId('skipped-dates')).toBeHidden();
});

test('My week is readable offline, with skipping disabled', async ({ world, openApp }) => {
  const { rider, route } = await createDetailedCarpool(world);
  await skipDate(rider, route, '2027-03-11');
  const page = await openApp(rider);
  await waitUntilStored(page, '"skipped":true');
  await disconnectFromServer(page);

  await page.getByRole('button', { name: 'My week' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'offline' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Thursday, March 11, ride skipped' })).toBeVisible();
  await expect(getScheduledRide(page)).toContainText('8ABC123');
  await expect(page.getByRole('main')).toContainText(/Last updated Mon, Mar 1, 6:0\d\sAM/);
  await expect(page.getByRole('button', { name: 'Can’t go' })).toBeDisabled();
});

test('the calendar link serves the feed until it is turned off', async ({ world, openApp }) => {
  const { rider } = await createCarpool(world);
  const page = await openApp(rider, '/week', WITH_CLIPBOARD);
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await getDialogButton(page, 'Create my private link').click();
  await getDialogButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const feedUrl = await readClipboard(page);
  expect(await (await fetch(feedUrl)).text()).toContain('BEGIN:VEVENT');

  await getDialogButton(page, 'Turn off link').click();
  await getDialogButton(page, 'Turn off').click();
  await expect(getDialogButton(page, 'Create my private link')).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(404);
});
