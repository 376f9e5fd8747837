import type { Page } from '@playwright/test';
import {
  ERROR_CODES,
  ERROR_STATUS,
  FIELD_PROBLEMS,
  type ErrorBody,
} from '@tuleruta/contract/errors';
import { START_TIME } from '../backend/support/world';
import { expect, test } from './support/fixtures';
import { findEnglishWords, splitWords } from './support/tour/english';
import { runTour } from './support/tour/run-tour';
import { createTourAccounts } from './support/tour/scene';
import { TOUR } from './support/tour/stops';
import { STRINGS } from './support/tour/strings';

async function submitRefusedContact(page: Page, body: ErrorBody) {
  await page.route('**/api/auth/code', (route) =>
    route.fulfill({
      status: ERROR_STATUS[body.code],
      json: body,
      headers: { 'x-server-time': START_TIME },
    }),
  );
  await page.getByRole('textbox').press('Enter');
}

test.describe('acceptance check 9: language switch', () => {
  for (const [accountName, stops] of Object.entries(TOUR)) {
    test(`leaves no English on the screens of the ${accountName}`, async ({ world, openApp }) => {
      const account = (await createTourAccounts(world, 'en'))[accountName];
      // Someone who is signed out has the same switch on the welcome screen.
      const page = await openApp(account, account ? '/settings' : '/');
      await page.getByRole('radio', { name: 'Español' }).click();
      if (account) await page.getByRole('button', { name: 'Atrás' }).click();

      await runTour({ page, world, language: 'es' }, stops, async ({ name }) => {
        expect.soft(await findEnglishWords(page), name).toEqual([]);
      });
    });
  }

  test('shows every server error in Spanish', async ({ openApp }) => {
    const page = await openApp(null);
    await page.getByRole('radio', { name: 'Español' }).click();
    await page.getByRole('textbox').fill('nora@example.org');

    for (const code of ERROR_CODES) {
      await submitRefusedContact(page, { code });
      await page.getByRole('alert').getByText(STRINGS.es[`errors.${code}`]).waitFor();
    }
    for (const problem of FIELD_PROBLEMS) {
      await submitRefusedContact(page, { code: 'INVALID_INPUT', fields: { contact: problem } });
      await page.getByRole('alert').getByText(STRINGS.es[`problems.${problem}`]).waitFor();
    }
  });
});

test('findEnglishWords detects an English screen', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('textbox').waitFor();
  // "Language" appears only as an accessible name.
  expect(await findEnglishWords(page)).toEqual(expect.arrayContaining(['send', 'language']));
});

test('no Spanish string is a copy of the English one, except words that both languages share', () => {
  const copiedWords = Object.keys(STRINGS.en)
    .filter((key) => STRINGS.es[key] === STRINGS.en[key])
    .flatMap((key) => splitWords(STRINGS.es[key]));
  expect(new Set(copiedWords)).toEqual(new Set(['color', 'km', 'mi', 'no', 'plan', 'pro']));
});
