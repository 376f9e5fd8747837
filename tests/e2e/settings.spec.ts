import { json } from 'node:stream/consumers';
import { pressAndConfirm } from './support/account-steps';
import { expect, test } from './support/fixtures';

test('a new name and default role take effect on Home', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser(), '/settings/profile');

  await page.getByLabel('Display name').fill('  María   José ');
  await page.getByRole('radio', { name: 'Driver' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Hi, María José')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Driver' })).toBeChecked();
});

test('notification switches are saved', async ({ world, openApp }) => {
  const user = await world.createUser();
  const page = await openApp(user, '/settings/notifications');

  await page.getByRole('switch', { name: 'Ride reminders' }).click();
  await page.getByRole('switch', { name: 'Unread messages' }).click();

  await expect
    .poll(() => user.call('GET /api/me'))
    .toMatchObject({ notifications: { reminders: false, messagesByMail: false, messages: true } });
});

test('a phone number is added with a code to each contact', async ({ world, openApp }) => {
  const user = await world.createUser();
  const page = await openApp(user, '/settings');
  await page.getByRole('button', { name: /^Phone/ }).click();
  await page.getByLabel('New phone number').fill('209.555.0142');
  await page.getByRole('button', { name: 'Send codes' }).click();
  await page.getByLabel(user.contact).waitFor();

  await page.getByLabel(user.contact).fill(world.outbox.getLatestCode(user.contact));
  await page.getByLabel('555-0142').fill(world.outbox.getLatestCode('+12095550142'));
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Phone (209) 555-0142' })).toBeVisible();
});

test('a block is undone in Settings', async ({ world, openApp }) => {
  const blocked = await world.createUser({ displayName: 'Rex' });
  const blocker = await world.createUser();
  await blocker.call('PUT /api/blocks/:userId', { params: { userId: blocked.id } });
  const page = await openApp(blocker, '/settings/blocks');

  await page.getByRole('button', { name: 'Unblock Rex' }).click();

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('the data download holds the account', async ({ world, openApp }) => {
  const user = await world.createUser();
  const page = await openApp(user, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download my data' }).click();

  const data = await json(await (await download).createReadStream());
  expect(JSON.stringify(data)).toContain(user.contact);
});

test('deleting the account returns to Welcome', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser(), '/settings');

  await pressAndConfirm(page, 'Delete account');

  await expect(page.getByText('Sign in or join')).toBeVisible();
  expect(await world.db.selectFrom('users').select('id').execute()).toEqual([]);
});
