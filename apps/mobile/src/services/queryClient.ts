import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './apiError';
import { PERSISTED_QUERY_KEYS } from './queryPersistence';
import { queryKeys } from './queryKeys';

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && (error.status ?? 0) >= 500;
}

export function createQueryClient(): QueryClient {
  // With networkMode 'always', an offline request fails with `network_failure` instead of pausing,
  // so that a screen without cached data shows an error and not an endless skeleton.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        staleTime: 30_000,
      },
      mutations: { networkMode: 'always' },
    },
  });
  for (const queryKey of [...PERSISTED_QUERY_KEYS, queryKeys.snapshot]) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}
