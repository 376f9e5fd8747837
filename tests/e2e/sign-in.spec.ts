import { postRoute } from '../backend/support/carpool';
import {
  completeProfile,
  pressAndConfirm,
  requestCode,
  signInThroughScreens,
} from './support/account-steps';
import { expect, test } from './support/fixtures';
import { readStorage, setOffline, waitUntilStored } from './support/offline-steps';

test('a new driver signs up by phone, with a photo', async ({ world, openApp }) => {
  const page = await openApp(null);
  await signInThroughScreens(page, world.outbox, '(209) 555-0142');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles('frontend/assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();

  await completeProfile(page, 'Luis', 'Driver');

  await expect(page.getByRole('button', { name: 'Add route' })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.locator('img[src*="/api/photos/"]')).toBeVisible();
});

test('an unreachable server keeps the contact and offers a retry', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/api/**', (route) => route.abort());
  await requestCode(page, 'ana@example.org');
  await expect(page.getByRole('alert')).toHaveText(/can’t reach TuleRuta/);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('We e-mailed it to ana@example.org')).toBeVisible();
});

test('a language chosen on Welcome is saved to an existing account', async ({ world, openApp }) => {
  const user = await world.createUser({ language: 'es' });
  const page = await openApp(null);

  await page.getByRole('radio', { name: 'English' }).click();
  await signInThroughScreens(page, world.outbox, user.contact);

  await expect.poll(() => user.call('GET /api/me')).toMatchObject({ language: 'en' });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the next person on a shared phone gets nothing of the previous one', async ({
  world,
  openApp,
}) => {
  const first = await world.createUser({ displayName: 'Luis', defaultRole: 'driver' });
  const second = await world.createUser({ displayName: 'Ana' });
  const route = await postRoute(first);
  const page = await openApp(first);
  await waitUntilStored(page, route.id);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await pressAndConfirm(page, 'Sign out');
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`Luis|${route.id}|${first.token}`));
  await signInThroughScreens(page, world.outbox, second.contact);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByText('Hi, Ana')).toBeVisible();
});

test('an offline sign-out revokes the token once the connection returns', async ({
  world,
  openApp,
}) => {
  const user = await world.createUser();
  const page = await openApp(user, '/profile');
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await page.evaluate(() => document.fonts.ready);
  await setOffline(page, true);
  await pressAndConfirm(page, 'Sign out');
  await expect(page.getByText('Sign in or join')).toBeVisible();

  await setOffline(page, false);

  await expect.poll(() => user.send('GET /api/me')).toMatchObject({ status: 401 });
});
