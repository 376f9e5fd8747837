import { expect, test } from './support/fixtures';
import { findViolations, WCAG_AA_TAGS } from './support/tour/accessibility';

const PAGES = ['/terms', '/privacy', '/support', '/delete-account'];

for (const [locale, colorScheme] of [
  ['en-US', 'light'],
  ['es-US', 'dark'],
] as const) {
  test(`the public pages pass axe in ${locale} and the ${colorScheme} theme`, async ({
    openApp,
  }) => {
    const page = await openApp(null, '/terms', { locale, colorScheme });
    for (const path of PAGES) {
      await page.goto(path);
      expect(await findViolations(page, [...WCAG_AA_TAGS, 'best-practice']), path).toEqual([]);
    }
  });
}

test('an account is deleted from a browser without JavaScript', async ({ world, openApp }) => {
  const user = await world.createUser({ contact: '+12095550142' });
  const page = await openApp(null, '/delete-account', { javaScriptEnabled: false });
  await page.getByLabel('Your phone or e-mail').fill('209.555.0142');
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByLabel('six-digit code').fill('12');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await page.getByLabel('six-digit code').fill(world.outbox.getLatestCode(user.contact));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
  expect((await user.send('GET /api/me')).status).toBe(401);
});
