// Writes a mutation's result to a cached list, so that it shows without waiting for a refetch.

import { queryClient } from '../query-client';
import type { PagedQuery } from './queries';

/** Replaces the item that has the id of `item`, or else inserts `item` first. */
export function upsertCachedItem<Item extends { id: string }>(
  query: PagedQuery<Item>,
  item: Item,
): void {
  queryClient.setQueryData(query.queryKey, (list) => {
    if (!list) return undefined;
    const isListed = list.pages.some((page) => page.items.some(({ id }) => id === item.id));
    const pages = list.pages.map((page, index) => {
      const items = page.items.map((cached) => (cached.id === item.id ? item : cached));
      return { ...page, items: index === 0 && !isListed ? [item, ...items] : items };
    });
    return { ...list, pages };
  });
}

export function removeCachedItem<Item extends { id: string }>(
  query: PagedQuery<Item>,
  itemId: string,
): void {
  queryClient.setQueryData(query.queryKey, (list) => {
    if (!list) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== itemId),
    }));
    return { ...list, pages };
  });
}
