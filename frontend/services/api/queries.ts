// Builds react-query options for an endpoint. Keys are `[topic, endpoint, input]`, so that a
// `changed` frame or a mutation can invalidate a whole topic.

import type {
  DataTag,
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import type { Endpoint, Input, Output } from '@tuleruta/contract/api';
import { DAY_MS } from '@tuleruta/contract/calendar';
import { UPCOMING_DAYS } from '@tuleruta/contract/limits';
import type { Page } from '@tuleruta/contract/schemas/fields';
import type { Topic } from '@tuleruta/contract/socket';
import { callApi } from './client';

export const OFFLINE_RETENTION_MS = UPCOMING_DAYS * DAY_MS;

interface QueryDefinition<E extends Endpoint> {
  /** `static` is for data that no user action changes. */
  topic: Topic | 'static';
  input?: Input<E>;
  /** Saves the result on the device, for reading offline. */
  persist?: boolean;
}

type Cursor = string | null;
type PageItem<E extends Endpoint> = Output<E> extends Page<infer Item> ? Item : never;

export type ApiQuery<Data> = UseQueryOptions<Data> & { queryKey: DataTag<QueryKey, Data> };

/** Its `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  Cursor
> & {
  queryKey: DataTag<QueryKey, InfiniteData<Page<Item>, Cursor>>;
};

export function getCacheOptions<Data, E extends Endpoint>(
  endpoint: E,
  { topic, input, persist }: QueryDefinition<E>,
): Pick<ApiQuery<Data>, 'queryKey' | 'meta' | 'gcTime'> {
  const queryKey: QueryKey = [topic, endpoint, input ?? {}];
  return {
    queryKey: queryKey as DataTag<QueryKey, Data>,
    ...(persist && { meta: { persist }, gcTime: OFFLINE_RETENTION_MS }),
  };
}

const flattenPages = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap((page) => page.items);

function fetchPage<E extends Endpoint>(
  endpoint: E,
  input: { query?: unknown; body?: unknown },
  cursor: Cursor,
): Promise<Page<PageItem<E>>> {
  const cursorPart = endpoint.startsWith('GET') ? 'query' : 'body';
  const pageInput = { ...input, [cursorPart]: { ...(input[cursorPart] as object), cursor } };
  return callApi(endpoint, pageInput as Input<E>) as Promise<Page<PageItem<E>>>;
}

/** For a short list that a decision needs in full. */
export async function fetchAllPages<E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
): Promise<PageItem<E>[]> {
  const items: PageItem<E>[] = [];
  let cursor: Cursor = null;
  do {
    const page: Page<PageItem<E>> = await fetchPage(endpoint, input ?? {}, cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function createQuery<E extends Endpoint>(
  endpoint: E,
  definition: QueryDefinition<E>,
): ApiQuery<Output<E>> {
  return {
    ...getCacheOptions<Output<E>, E>(endpoint, definition),
    queryFn: () => callApi(endpoint, definition.input),
  };
}

export function createPagedQuery<E extends Endpoint>(
  endpoint: E,
  definition: QueryDefinition<E>,
): PagedQuery<PageItem<E>> {
  return {
    ...getCacheOptions<InfiniteData<Page<PageItem<E>>, Cursor>, E>(endpoint, definition),
    queryFn: ({ pageParam }) => fetchPage(endpoint, definition.input ?? {}, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}
