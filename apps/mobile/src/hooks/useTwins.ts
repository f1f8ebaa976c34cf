import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';

import { useAuth } from '../contexts/AuthContext';
import { api } from '../services/api';
import type { Twins } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';

const POLL_INTERVAL_MS = 5_000;

function isAwaitingTwins({ rankedCount, requiredRankedCount, twins }: Twins): boolean {
  return rankedCount >= requiredRankedCount && twins.length === 0;
}

/** The server computes twins shortly after a ranking changes, so a focused screen polls until it has some. */
export function useTwins(): UseQueryResult<Twins> {
  const { isSignedIn } = useAuth();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: queryKeys.twins,
    queryFn: ({ signal }) => api.get('/twins', { signal }),
    enabled: isSignedIn && isFocused,
    refetchInterval: ({ state }) =>
      state.data && isAwaitingTwins(state.data) ? POLL_INTERVAL_MS : false,
  });
}
