import { SEARCH } from '../support/carpool';

export const searchPage = (rider, fields = {}) =>
  rider.call('POST /api/routes/search', { body: { ...SEARCH, ...fields } });

/** Follows every cursor. */
export async function searchIds(rider, fields = {}) {
  const ids = [];
  let cursor;
  do {
    const page = await searchPage(rider, { ...fields, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

export const widenSearch = (rider, fields = {}) =>
  rider.call('POST /api/routes/search/wider', { body: { ...SEARCH, ...fields } });

/** Hides the routes of earlier tests in a shared world. */
export const clearSearchIndex = (world) => world.db.deleteFrom('searchEntries').execute();
