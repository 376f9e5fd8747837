// Saves queries marked `persist` on the device, for reading offline.

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { OFFLINE_RETENTION_MS } from './api/queries';
import { isMessageHistory, limitHistory, type MessageHistory } from './chat/history';
import { getSessionToken } from './session';
import { deviceStorage } from './storage/device-storage';
import { ACCOUNT_PREFIX } from './storage/persisted-store';

// Raise this when a cached response changes shape. The cache is then refetched.
const CACHE_VERSION = 2;
// Android cannot read a stored item larger than 2 MB.
const MAX_STORED_PAGE_COUNT = 3;

function limitStoredSize(data: Partial<InfiniteData<unknown>> | MessageHistory): unknown {
  if (isMessageHistory(data)) return limitHistory(data);
  if (!data.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams?.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

const persister = createAsyncStoragePersister({
  storage: {
    ...deviceStorage,
    async setItem(name, value) {
      // A throttled write can run after a sign-out has deleted the account's items.
      if (getSessionToken()) await deviceStorage.setItem(name, value);
    },
  },
  key: `${ACCOUNT_PREFIX}queries`,
  throttleTime: 500,
});

export function getPersistOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: OFFLINE_RETENTION_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_RETENTION_MS } } },
    dehydrateOptions: {
      // The default would drop a query whose latest refetch failed, although it still has data.
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist && state.data),
      serializeData: limitStoredSize,
    },
  };
}
