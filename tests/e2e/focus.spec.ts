import { expect, test } from './support/fixtures';

test('the focus follows a screen as it opens and closes', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser(), '/profile');
  const opener = page.getByRole('button', { name: 'Settings' });

  await opener.press('Enter');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
  await expect(page.getByRole('tablist', { includeHidden: true })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await expect(opener).toBeFocused();
});

test('a sheet that focuses its input gives the focus back', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  const opener = page.getByRole('button', { name: 'From:' });

  await opener.press('Enter');
  await page.getByRole('dialog').getByRole('textbox').press('Escape');

  await expect(opener).toBeFocused();
});

test("the Home tab opens after a link to another tab and the browser's Back", async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.createUser(), '/profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.waitForURL('**/settings');
  await page.goBack();

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('heading', { name: 'Find a ride' })).toBeFocused();
});
