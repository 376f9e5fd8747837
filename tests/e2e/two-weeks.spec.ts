import type { Page } from '@playwright/test';
import { listNotices } from '../backend/support/route-api';
import { getBubble } from './support/chat-steps';
import {
  addRouteThroughScreens,
  createConfirmedDriver,
  getInboxCard,
} from './support/driver-steps';
import { expect, test } from './support/fixtures';
import {
  getDialogButton,
  getNextRide,
  getScheduledRide,
  markTodayCompleted,
  skipSelectedRide,
} from './support/ride-steps';
import { getRequestCard, runSearch } from './support/rider-steps';

const TRIP = { origin: 'Sherwood Mall', destination: 'Amazon SCK1' };

async function openNotice(page: Page, title: string) {
  await page.goto('/');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
}

test('a carpool runs for two weeks, from an empty search to completed rides', async ({
  world,
  openApp,
}) => {
  const driver = await createConfirmedDriver(world, { displayName: 'Rosa' });
  const rider = await world.createUser({ displayName: 'Ana' });
  const driverPage = await openApp(driver);
  const riderPage = await openApp(rider);

  await test.step('Mon, Mar 1: the search is empty, so the rider saves an alert', async () => {
    await world.setClock('2027-03-01T12:00:00-08:00');
    await runSearch(riderPage, { ...TRIP, days: [1, 3] });
    await expect(
      riderPage.getByRole('heading', { name: 'No rides within 5 km yet' }),
    ).toBeVisible();
    await riderPage.getByRole('button', { name: 'Alert me' }).click();
    await expect(riderPage.getByText('Your alert is on.')).toBeVisible();
  });

  await test.step('Tue, Mar 2: a new route fires the alert, and a seat is requested', async () => {
    await world.setClock('2027-03-02T12:00:00-08:00');
    await addRouteThroughScreens(driverPage, { ...TRIP, days: ['Monday', 'Wednesday'] });
    await world.runDueWork();
    await openNotice(riderPage, 'A ride matches your alert');
    await riderPage.getByRole('button', { name: 'Request seat' }).click();
    await expect(getRequestCard(riderPage, 'Rosa')).toContainText('Pending');
  });

  await test.step("Tue, Mar 2: the driver accepts, and the ride leads the rider's Home", async () => {
    await openNotice(driverPage, 'Ana asked for a seat');
    await getInboxCard(driverPage, 'Ana').getByRole('button', { name: 'Accept' }).click();
    await riderPage.getByRole('tab', { name: 'Home' }).click();
    await expect(getNextRide(riderPage)).toContainText(/Tomorrow · 7:30\sAM/);
  });

  await test.step('Wed, Mar 3: the first ride is completed', async () => {
    await world.setClock('2027-03-02T19:00:00-08:00');
    await world.setClock('2027-03-03T08:15:00-08:00');
    await driverPage.goto('/');
    await markTodayCompleted(driverPage);
    await expect(driverPage.getByText('Ride completed: +10 points')).toBeVisible();
  });

  await test.step("Sun, Mar 7: the rider skips from Monday's reminder", async () => {
    await world.setClock('2027-03-07T19:00:00-08:00');
    await openNotice(riderPage, 'Your ride is on Mon, Mar 8');
    await skipSelectedRide(riderPage);
    await openNotice(driverPage, "Ana can't ride on Mon, Mar 8");
    await expect(getScheduledRide(driverPage)).toContainText(/Ana\s*Can’t go/);
  });

  await test.step('Mon, Mar 8: the driver skips Wednesday, and sees the rider read it', async () => {
    await world.setClock('2027-03-08T12:00:00-08:00');
    await driverPage.getByRole('radio', { name: /March 10/ }).click();
    await skipSelectedRide(driverPage);
    await openNotice(riderPage, "Rosa can't drive on Wed, Mar 10");
    await expect(getScheduledRide(riderPage)).toContainText('Driver can’t go');
    await expect(getScheduledRide(driverPage)).toContainText('Has seen that you can’t go');
  });

  await test.step('Sun, Mar 14: each ride was reminded once, except the skipped Wednesday', async () => {
    await world.setClock('2027-03-09T19:00:00-08:00');
    await world.setClock('2027-03-14T19:00:00-07:00');
    const reminders = await listNotices(rider, 'ride_reminder');
    expect(reminders.map(({ date }) => date)).toEqual(['2027-03-03', '2027-03-08', '2027-03-15']);
  });

  await test.step('Mon, Mar 15, on daylight time: a quick reply is read in Spanish', async () => {
    await world.setClock('2027-03-15T07:28:00-07:00');
    await driver.call('PATCH /api/me', { body: { language: 'es' } });
    await riderPage.goto('/');
    await expect(getNextRide(riderPage)).toContainText(/Today · 7:30\sAM/);
    await riderPage.getByRole('button', { name: 'Message Rosa' }).click();
    await riderPage.getByRole('button', { name: 'I’m here' }).click();
    await driverPage.goto(riderPage.url());
    await expect(getBubble(driverPage, 'Ana', 'Ya llegué')).toBeVisible();
  });

  await test.step("Mon, Mar 15: both completed rides are in the rider's history", async () => {
    await driverPage.goto('/');
    await driverPage.getByRole('button', { name: 'Completar el viaje de hoy' }).click();
    await getDialogButton(driverPage, 'Confirmar 1 persona').click();
    await expect(driverPage.getByRole('dialog')).toBeHidden();
    await riderPage.goto('/history');
    await expect(riderPage.getByRole('heading', { name: /2027/ })).toHaveText([
      'March 15, 2027',
      'March 3, 2027',
    ]);
    expect((await driver.call('GET /api/me')).points).toBe(20);
  });
});
