import {QueryClient, type Query} from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** Spread into the options of a query whose result must be readable after a start without a connection. */
export const PERSISTED_QUERY_OPTIONS = {gcTime: Infinity, meta: {isPersisted: true}};

export function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

export function createQueryClient(): QueryClient {
  // Without a connection a call fails at once, so that the screen shows "Needs connection" instead of waiting.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: 0,
      },
      mutations: {networkMode: 'always', gcTime: 0},
      hydrate: {queries: PERSISTED_QUERY_OPTIONS},
    },
  });
}
