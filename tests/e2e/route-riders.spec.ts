import { completeRide, createCarpool, findRide, listRides } from '../backend/rides/support';
import { subscribe } from '../backend/support/carpool';
import { expect, test } from './support/fixtures';
import { disconnectFromServer, waitUntilStored } from './support/offline-steps';
import { getDialogButton, markTodayCompleted } from './support/ride-steps';

const getPoints = async (user) => (await user.call('GET /api/me')).points;
const listCompletions = async (user) => (await user.call('GET /api/completions')).items;

test('acceptance check 7: points', async ({ world, openApp }) => {
  const { driver, route } = await createCarpool(world);
  await subscribe(driver);
  // A Pacific evening: it is already Tuesday in UTC and in the browser's zone.
  await world.setClock('2027-03-01T20:00:00-08:00');
  const page = await openApp(driver, `/route/${route.id}/riders`);
  const secondPage = await openApp(driver, `/route/${route.id}/riders`);
  await secondPage.getByRole('button', { name: 'Mark today completed' }).click();

  await test.step('a Pro driver gets 20 points for a rider', async () => {
    await markTodayCompleted(page);
    await expect(page.getByText('Ride completed: +20 points')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Mark today completed' })).toBeHidden();
    await page.getByRole('button', { name: 'Rides and points' }).click();
    await expect(page.getByTestId('history-totals')).toContainText(/20\s*Points/);
    await expect(page.getByRole('main')).toContainText(/March 1, 2027.*Luis.*\+20/);
  });

  await test.step('repeating it for the same date is refused', async () => {
    await getDialogButton(secondPage, 'Confirm 1 rider').click();
    await expect(secondPage.getByRole('dialog')).toContainText(
      'That ride is already marked completed.',
    );
    expect(await getPoints(driver)).toBe(20);
  });
});

test("last night's shift is completed after midnight", async ({ world, openApp }) => {
  const { driver, rider, route } = await createCarpool(world, { departTime: '22:30' });
  await completeRide(driver, route, '2027-03-01', [rider]);
  await world.setClock('2027-03-03T00:10:00-08:00');
  const page = await openApp(driver, `/route/${route.id}/riders`);

  await expect(page.getByRole('button', { name: /^Mark completed: / })).toHaveText(['Yesterday']);
  await page.getByRole('button', { name: 'Mark completed: Yesterday' }).click();
  await getDialogButton(page, 'Confirm 1 rider').click();
  await expect(page.getByRole('heading', { name: 'Catch up' })).toBeHidden();
  await expect
    .poll(() => listCompletions(driver))
    .toMatchObject([{ date: '2027-03-02' }, { date: '2027-03-01' }]);
});

test("a noted pickup reaches the rider's week", async ({ world, openApp }) => {
  const { driver, rider, route } = await createCarpool(world);
  const page = await openApp(driver, `/route/${route.id}/riders`);
  await page.getByRole('button', { name: 'Set pickup for Luis' }).click();
  await page.getByLabel('Pickup place').fill('The library');
  await page.getByLabel('Pickup time').selectOption('07:20');
  await getDialogButton(page, 'Save').click();

  await expect(page.getByTestId('rider-card')).toContainText(/7:20\sAM.*The library/);
  expect((await findRide(rider, '2027-03-02')).seats[0].pickup).toEqual({
    place: 'The library',
    time: '07:20',
  });
});

test('removing a rider needs confirmation and frees the seat', async ({ world, openApp }) => {
  const { driver, rider, route, addRider } = await createCarpool(world, { days: [1] });
  await addRider({}, { displayName: 'Sokha' });
  const page = await openApp(driver, `/route/${route.id}/riders`);
  await expect(page.getByTestId('seats-by-day')).toContainText('Full');

  await page.getByRole('button', { name: 'Remove rider Luis' }).click();
  await expect(page.getByRole('heading', { name: 'Remove Luis?' })).toBeVisible();
  expect(await listRides(rider)).toHaveLength(2);
  await getDialogButton(page, 'Remove rider').click();

  await expect(page.getByTestId('seats-by-day')).toContainText('1 seat left');
  expect(await listRides(rider)).toEqual([]);
});

test('the riders are readable offline without an earlier visit', async ({ world, openApp }) => {
  const { driver } = await createCarpool(world);
  await driver.call('PATCH /api/me', { body: { defaultRole: 'driver' } });
  const page = await openApp(driver);
  await waitUntilStored(page, 'all-accepted');
  await waitUntilStored(page, 'riderCount');
  await disconnectFromServer(page);

  await page.getByRole('button', { name: 'Riders (1)' }).click();

  await expect(page.getByTestId('rider-card')).toContainText('Luis');
});
