import { id, type Page } from '@tuleruta/contract/schemas/fields';
import type { FoundRoute } from '@tuleruta/contract/schemas/routes';
import type { SearchQuery, WiderSearch } from '@tuleruta/contract/schemas/search';
import * as z from 'zod';
import type { Context } from '../../infrastructure/context';
import { readCursor, toPage, type Cursor } from '../../infrastructure/database/paging';
import type { UnitOfWork } from '../../infrastructure/transaction';
import { syncEntries } from './entry-repository';
import { countFirstMatches, findMatches, type MatchRow, type SortKey } from './match-repository';
import { toDriver } from './route-view';
import { listWiderWindows, requireServiceArea, toCriteria } from './rules';

const sortKey: z.ZodType<SortKey> = z.tuple([z.boolean(), z.number(), id]);

const getSortKey = (row: MatchRow): SortKey => [row.isPro, row.originKm + row.destKm, row.card.id];

// Extends the card in place: copying it by spread would be the slowest step of a search.
const toFoundRoute = (row: MatchRow): FoundRoute =>
  Object.assign(row.card, {
    driver: toDriver(row),
    originDistanceKm: row.originKm,
    destDistanceKm: row.destKm,
    myRequest: row.myRequest,
  });

/**
 * Call after changing routes or their accepted requests, with the routes locked. A trigger queues
 * each changed route for alert matching.
 */
export async function refreshSearch(work: UnitOfWork, routeIds: string[]): Promise<void> {
  if (routeIds.length > 0) await syncEntries(work.db, routeIds);
}

export async function searchRoutes(
  { pool }: Context,
  userId: string,
  query: SearchQuery & { cursor?: Cursor },
): Promise<Page<FoundRoute>> {
  requireServiceArea(query);
  const after = readCursor(query.cursor, sortKey);
  const page = toPage(await findMatches(pool, toCriteria(userId, query), after), getSortKey);
  return { ...page, items: page.items.map(toFoundRoute) };
}

/** Returns the window of `query` with a count of zero when no wider window finds a route. */
export async function widenSearch(
  { pool }: Context,
  userId: string,
  query: SearchQuery,
): Promise<WiderSearch> {
  requireServiceArea(query);
  const windows = listWiderWindows(query);
  const match = await countFirstMatches(
    pool,
    windows.map((window) => toCriteria(userId, { ...query, ...window })),
  );
  const { days, earliest, latest } = (match && windows[match.criteriaIndex]) ?? query;
  return { days, earliest, latest, count: match?.count ?? 0 };
}
