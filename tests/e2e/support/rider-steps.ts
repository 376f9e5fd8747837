import type { Locator, Page } from '@playwright/test';
import { toTripEnds } from '@tuleruta/contract/trip';
import type { TestUser } from '../../backend/support/world';
import { choosePlace } from './place-steps';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Finds the route that `postRoute` creates by default. */
export const DEFAULT_SEARCH = {
  origin: 'Delta College',
  destination: 'Stockton Airport',
  days: [1],
  earliest: '07:00',
  latest: '08:00',
};

/** The coordinates that the default search sends. */
export async function getSearchedTrip(user: TestUser) {
  const findPlace = async (q: string) =>
    (await user.call('GET /api/places', { query: { q } })).items[0];
  const origin = await findPlace(DEFAULT_SEARCH.origin);
  const destination = await findPlace(DEFAULT_SEARCH.destination);
  return toTripEnds(origin, destination);
}

/** Fills and submits the open search form, in English. */
export async function runSearch(page: Page, fields: Partial<typeof DEFAULT_SEARCH> = {}) {
  const { origin, destination, days, earliest, latest } = { ...DEFAULT_SEARCH, ...fields };
  await choosePlace(page, 'From', origin);
  await choosePlace(page, 'To', destination);
  for (const [day, name] of WEEKDAY_NAMES.entries()) {
    await page.getByRole('checkbox', { name }).setChecked(days.includes(day));
  }
  await page.getByLabel('Earliest departure').selectOption(earliest);
  await page.getByLabel('Latest departure').selectOption(latest);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

export const getResultCards = (page: Page): Locator =>
  page.getByRole('button', { name: /^(From .+, with|De .+, con) / });

/** A card on My Requests. */
export const getRequestCard = (page: Page, driverName: string): Locator =>
  page.getByRole('group', { name: `Request to ${driverName}` });
