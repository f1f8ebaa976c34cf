import { focusManager, hashKey, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { monitorConnectivity } from './connectivity';
import { MutationQueue } from './mutationQueue';
import { createQueryClient } from './queryClient';
import { invalidateRankingQueries, queryKeys } from './queryKeys';
import { createQueryPersistence, subscribeToPersistedData } from './queryPersistence';
import type { QueuedPositionUpdate } from './queuedMutation';
import { getUserId, restoreSession, sessionStore } from './session';

export interface DataLayer {
  queryClient: QueryClient;
  mutationQueue: MutationQueue;
  stop(): void;
}

/** Releases acknowledged updates when a fetch of the visits that started after them succeeds. */
function releaseUpdatesAfterRefetch(queryClient: QueryClient, queue: MutationQueue): () => void {
  const visitsHash = hashKey(queryKeys.visits);
  let includedUpdates: QueuedPositionUpdate[] = [];
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.queryHash !== visitsHash) {
      return;
    }
    if (event.action.type === 'fetch') {
      includedUpdates = queue.contents.getState().acknowledged;
    } else if (event.action.type === 'success' && !event.action.manual) {
      void queue.releaseAcknowledged(includedUpdates);
    }
  });
}

/** Restores the session, its cache and its queue, and keeps the three on the same user id. */
export async function startDataLayer(): Promise<DataLayer> {
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence(queryClient);
  const mutationQueue = new MutationQueue();

  await restoreSession();
  let userId = getUserId();
  await Promise.all([persistence.restore(userId), mutationQueue.setUser(userId)]);

  function switchUser(nextUserId: string | null): void {
    const wasGuest = userId === null;
    userId = nextUserId;
    void mutationQueue.setUser(userId).then(() => mutationQueue.flush());
    if (wasGuest) {
      // A guest's data is public, so it stays on screen until the user's own replaces it.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    } else {
      queryClient.getMutationCache().clear();
      void queryClient.resetQueries();
    }
    // Writes are throttled, so this also supersedes a pending write of the previous user's data.
    persistence.save(userId);
  }

  function flushIf(condition: boolean): void {
    if (condition) {
      void mutationQueue.flush();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  const unsubscribeFunctions = [
    sessionStore.subscribe(() => {
      if (getUserId() !== userId) {
        switchUser(getUserId());
      }
    }),
    mutationQueue.subscribe((event) => {
      if (event.type === 'flushed') {
        void invalidateRankingQueries(queryClient);
      }
    }),
    subscribeToPersistedData(queryClient, () => persistence.save(userId)),
    releaseUpdatesAfterRefetch(queryClient, mutationQueue),
    onlineManager.subscribe(flushIf),
    focusManager.subscribe(flushIf),
    monitorConnectivity(),
  ];
  void mutationQueue.flush();

  function stop(): void {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    appStateSubscription.remove();
    void mutationQueue.setUser(null);
    queryClient.clear();
  }

  return { queryClient, mutationQueue, stop };
}
