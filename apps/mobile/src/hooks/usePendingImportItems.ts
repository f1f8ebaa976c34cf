import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { api } from '../services/api';
import type {
  ImportItemResolution,
  PendingImportItem,
  PendingImportItems,
} from '../services/apiTypes';
import { invalidateRankingQueries, queryKeys } from '../services/queryKeys';

const REMATCH_TIMEOUT_MS = 60_000;

/** Confirmed import items that have no restaurant yet, because they have no position. */
export function usePendingImportItems(): UseQueryResult<PendingImportItems> {
  const { isSignedIn } = useAuth();
  return useQuery({
    queryKey: queryKeys.pendingImportItems,
    queryFn: ({ signal }) => api.get('/pending-import-items', { signal }),
    enabled: isSignedIn,
  });
}

/** Returns 0 until the items have loaded. */
export function usePendingImportItemCount(): number {
  return usePendingImportItems().data?.items.length ?? 0;
}

/** Gives a visit to each pending item whose restaurant has been added since the import. */
export function useRematchPendingImportItems(): UseMutationResult<PendingImportItems, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/pending-import-items/rematch', { timeoutMs: REMATCH_TIMEOUT_MS }),
    onSuccess: (remainingItems) => replacePendingItems(queryClient, () => remainingItems),
  });
}

export function useResolvePendingImportItem(): UseMutationResult<
  { restaurantId: string; visitId?: string },
  Error,
  { pendingItem: PendingImportItem; resolution: ImportItemResolution }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ pendingItem: { importId, item }, resolution }) =>
      api.post('/imports/{id}/items/{index}/resolve', {
        path: { id: importId, index: item.index },
        body: resolution,
      }),
    onSuccess: (_, { pendingItem }) => removePendingItem(queryClient, pendingItem),
  });
}

/** Takes a pending item out of the Unranked queue. It stays in its import, unselected. */
export function useDeselectPendingImportItem(): UseMutationResult<
  unknown,
  Error,
  PendingImportItem
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ importId, item }) =>
      api.patch('/imports/{id}/items', {
        path: { id: importId },
        body: { decisions: [{ index: item.index, action: 'deselect' }] },
      }),
    onSuccess: (_, pendingItem) => removePendingItem(queryClient, pendingItem),
  });
}

function removePendingItem(queryClient: QueryClient, removedItem: PendingImportItem) {
  return replacePendingItems(
    queryClient,
    (previous) =>
      previous && {
        ...previous,
        items: previous.items.filter(
          ({ importId, item }) =>
            importId !== removedItem.importId || item.index !== removedItem.item.index,
        ),
      },
  );
}

/** Refetches the visits first, so that an item that became a visit is always in one of the lists. */
async function replacePendingItems(
  queryClient: QueryClient,
  update: (previous?: PendingImportItems) => PendingImportItems | undefined,
) {
  await invalidateRankingQueries(queryClient);
  await queryClient.cancelQueries({ queryKey: queryKeys.pendingImportItems });
  queryClient.setQueryData(queryKeys.pendingImportItems, update);
  void queryClient.invalidateQueries({ queryKey: queryKeys.imports });
}
