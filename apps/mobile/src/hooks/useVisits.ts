import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useMutationQueue } from '../contexts/MutationQueueContext';
import { api } from '../services/api';
import { queryKeys } from '../services/queryKeys';
import { buildPersonalRanking, type PersonalRanking } from '../utils/personalRanking';
import { useQueuedPositionUpdates } from './useQueuedMutations';

export interface VisitsResult {
  /** Undefined for a guest, and until the visits are fetched or restored. */
  data: PersonalRanking | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The user's cached visits with the queued position updates applied, so a change shows at once. */
export function useVisits(): VisitsResult {
  const { isSignedIn } = useAuth();
  const mutationQueue = useMutationQueue();
  const queuedUpdates = useQueuedPositionUpdates();
  const {
    data: visits,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.visits,
    queryFn: async ({ signal }) => {
      await mutationQueue.flush();
      return (await api.get('/visits', { signal })).visits;
    },
    enabled: isSignedIn,
  });
  const data = useMemo(
    () => visits && buildPersonalRanking(visits, queuedUpdates),
    [visits, queuedUpdates],
  );
  return { data, error, isFetching, refetch };
}
