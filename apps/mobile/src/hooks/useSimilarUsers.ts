import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { api } from '../services/api';
import type { SimilarityOverview } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';

const POLL_INTERVAL_MS = 5_000;
const POLL_DURATION_MS = 60_000;

function isAwaitingSimilarUsers({
  rankedCount,
  requiredRankedCount,
  similarUsers,
}: SimilarityOverview): boolean {
  return rankedCount >= requiredRankedCount && similarUsers.length === 0;
}

/**
 * The server computes similar users shortly after a ranking changes, so a screen without any polls for
 * POLL_DURATION_MS after it gains focus.
 */
export function useSimilarUsers(): UseQueryResult<SimilarityOverview> {
  const { isSignedIn } = useAuth();
  const isFocused = useIsFocused();
  const pollDeadline = useRef(0);

  useEffect(() => {
    pollDeadline.current = Date.now() + POLL_DURATION_MS;
  }, [isFocused]);

  return useQuery({
    queryKey: queryKeys.twins,
    queryFn: ({ signal }) => api.get('/twins', { signal }),
    enabled: isSignedIn && isFocused,
    refetchInterval: ({ state }) =>
      state.data && isAwaitingSimilarUsers(state.data) && Date.now() < pollDeadline.current
        ? POLL_INTERVAL_MS
        : false,
  });
}
