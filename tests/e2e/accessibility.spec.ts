import { expect, test } from './support/fixtures';
import { runTour } from './support/tour/run-tour';
import { createTourAccounts } from './support/tour/scene';
import { TOUR } from './support/tour/stops';
import { findViolations, toggleColorScheme, WCAG_AA_TAGS } from './support/tour/accessibility';

for (const [accountName, stops] of Object.entries(TOUR)) {
  test(`axe finds no WCAG 2.2 AA violation on the screens of the ${accountName}`, async ({
    world,
    openApp,
  }) => {
    test.slow();
    const page = await openApp((await createTourAccounts(world, 'en'))[accountName]);

    await runTour({ page, world, language: 'en' }, stops, async ({ name }) => {
      expect.soft(await findViolations(page, WCAG_AA_TAGS), name).toEqual([]);
      // The other theme differs only in its colours.
      await toggleColorScheme(page);
      expect.soft(await findViolations(page, ['color-contrast']), name).toEqual([]);
    });
  });
}

test('Space toggles a checkbox', async ({ world, openApp }) => {
  const page = await openApp(await world.createUser());
  const checkbox = page.getByRole('checkbox', { name: 'Sunday' });

  await checkbox.press('Space');
  await expect(checkbox).toBeChecked();
  await checkbox.press('Space');
  await expect(checkbox).not.toBeChecked();
});

test('a dialog takes the focus before its first button, and gives it back on Escape', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.createUser(), '/settings');
  const opener = page.getByRole('main').getByRole('button', { name: 'Delete account' });
  const dialog = page.getByRole('dialog');

  await opener.press('Enter');
  await dialog.locator(':focus').waitFor();
  await page.keyboard.press('Tab');
  await expect(dialog.getByRole('button', { name: 'Delete account' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
