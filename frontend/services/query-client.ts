import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isTransientError } from './api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;
// The socket invalidates whatever changes, so refetching on every mount would only waste data.
const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // An offline write fails at once, instead of running later without the user knowing.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
