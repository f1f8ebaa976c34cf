import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useMutationQueue } from '../contexts/MutationQueueContext';
import { api } from '../services/api';
import type { Visit, VisitCreation, VisitUpdate } from '../services/apiTypes';
import { invalidateRankingQueries, queryKeys } from '../services/queryKeys';

interface VisitRemoval {
  visitId: string;
  shouldAddFavourite?: boolean;
}

/** Changes the cached visits at once, and refetches whatever depends on them in the background. */
function updateCachedVisits(queryClient: QueryClient, update: (visits: Visit[]) => Visit[]): void {
  queryClient.setQueryData<Visit[]>(queryKeys.visits, (visits) => visits && update(visits));
  void invalidateRankingQueries(queryClient);
}

function storeVisit(queryClient: QueryClient, savedVisit: Visit): void {
  updateCachedVisits(queryClient, (visits) =>
    visits.some(({ id }) => id === savedVisit.id)
      ? visits.map((visit) => (visit.id === savedVisit.id ? savedVisit : visit))
      : [savedVisit, ...visits],
  );
}

/** Registers a visit, or applies the fields to the user's existing visit to that restaurant. */
export function useCreateVisit(): UseMutationResult<Visit, Error, VisitCreation> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: VisitCreation) => api.post('/visits', { body }),
    onSuccess: (visit) => storeVisit(queryClient, visit),
  });
}

export function useUpdateVisit(visitId: string): UseMutationResult<Visit, Error, VisitUpdate> {
  const queryClient = useQueryClient();
  const mutationQueue = useMutationQueue();
  return useMutation({
    mutationFn: async (body: VisitUpdate) => {
      // A queued position update can carry older dishes, so it has to arrive first.
      await mutationQueue.flush();
      return api.patch('/visits/{id}', { path: { id: visitId }, body });
    },
    onSuccess: (visit) => storeVisit(queryClient, visit),
  });
}

export function useRemoveVisit(): UseMutationResult<void, Error, VisitRemoval> {
  const queryClient = useQueryClient();
  const mutationQueue = useMutationQueue();
  return useMutation({
    mutationFn: async ({ visitId, shouldAddFavourite }: VisitRemoval) => {
      // The server refuses a position update for a removed visit, so it has to arrive first.
      await mutationQueue.flush();
      await api.delete('/visits/{id}', { path: { id: visitId }, query: { shouldAddFavourite } });
    },
    onSuccess: (_, { visitId }) =>
      updateCachedVisits(queryClient, (visits) => visits.filter(({ id }) => id !== visitId)),
  });
}
