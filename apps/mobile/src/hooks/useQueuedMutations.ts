import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useMutationQueue } from '../contexts/MutationQueueContext';
import type { QueueEvent } from '../services/mutationQueue';
import type { QueuedPositionUpdate } from '../services/queuedMutation';

/** The number of comparisons and position updates that the server has not acknowledged. */
export function usePendingMutationCount(): number {
  return useStore(useMutationQueue().contents, (contents) => contents.pending.length);
}

/**
 * The position updates to apply, in order, over the cached visits. An acknowledged update stays in
 * the list until a refetch of `queryKeys.visits` includes it, so the ranking never reverts.
 */
export function useQueuedPositionUpdates(): QueuedPositionUpdate[] {
  const { acknowledged, pending } = useStore(useMutationQueue().contents);
  return useMemo(
    () => [...acknowledged, ...pending.filter((mutation) => mutation.type === 'position')],
    [acknowledged, pending],
  );
}

/** Calls the latest `listener` for each queue event while the component is mounted. */
export function useQueueEvents(listener: (event: QueueEvent) => void): void {
  const mutationQueue = useMutationQueue();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => mutationQueue.subscribe((event) => handleEvent(event)), [mutationQueue]);
}
