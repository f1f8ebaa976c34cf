import { useEffect, useMemo, useState } from 'react';

import { useLocation } from '../../contexts/LocationContext';
import {
  usePendingImportItems,
  useRematchPendingImportItems,
} from '../../hooks/usePendingImportItems';
import { useVisits } from '../../hooks/useVisits';
import { indexRestaurants, type RestaurantsById } from '../../utils/importItem';
import type { RankedVisit } from '../../utils/personalRanking';
import { buildQueueEntries, type QueueEntry } from './queueEntries';

export interface QueueCounts {
  rankedCount: number;
  notVisitedCount: number;
  skippedCount: number;
  remainingCount: number;
}

interface QueueRun {
  /** Undefined while loading, and when no entry remains. */
  currentEntry: QueueEntry | undefined;
  isLoading: boolean;
  /** Set when the visits or the pending items have never loaded. */
  loadError: Error | null;
  counts: QueueCounts;
  lastRankedVisit: RankedVisit | undefined;
  /** The suggestions of the pending items. */
  restaurantsById: RestaurantsById;
  reload: () => void;
  recordComparisonStart: (visitId: string) => void;
  recordNotVisited: () => void;
  skipEntry: (entry: QueueEntry) => void;
  restoreSkippedEntries: () => void;
}

/** One pass through the queue. The entries derive from saved data, so a later run resumes it. */
export function useQueueRun(): QueueRun {
  const visits = useVisits();
  const pendingItems = usePendingImportItems();
  const { mutate: rematch, status: rematchStatus } = useRematchPendingImportItems();
  const [skippedKeys, setSkippedKeys] = useState<ReadonlySet<string>>(new Set());
  const [comparedVisitIds, setComparedVisitIds] = useState<string[]>([]);
  const [notVisitedCount, setNotVisitedCount] = useState(0);

  // The run keeps its first origin, so that a new location fix cannot replace the current entry.
  const { origin: currentOrigin } = useLocation();
  const [origin, setOrigin] = useState(currentOrigin);
  if (!origin && currentOrigin) {
    setOrigin(currentOrigin);
  }

  useEffect(() => rematch(), [rematch]);

  const entries = useMemo(
    () => buildQueueEntries(visits.data?.unranked ?? [], pendingItems.data?.items ?? [], origin),
    [visits.data, pendingItems.data, origin],
  );
  const restaurantsById = useMemo(
    () => indexRestaurants(pendingItems.data?.restaurants ?? []),
    [pendingItems.data],
  );
  const remainingEntries = entries.filter(({ key }) => !skippedKeys.has(key));
  const rankedVisits = comparedVisitIds.flatMap(
    (visitId) => visits.data?.ranked.find(({ id }) => id === visitId) ?? [],
  );

  // Rematching can turn a pending item into a visit, so only a visit is shown before it settles.
  const isRematching = rematchStatus === 'idle' || rematchStatus === 'pending';
  const isLoading = visits.data
    ? isRematching && remainingEntries[0]?.type !== 'visit'
    : !visits.error;
  const pendingItemsError = pendingItems.data ? null : pendingItems.error;

  return {
    currentEntry: visits.data && !isLoading ? remainingEntries[0] : undefined,
    isLoading,
    loadError: visits.data ? pendingItemsError : visits.error,
    counts: {
      rankedCount: rankedVisits.length,
      notVisitedCount,
      skippedCount: entries.length - remainingEntries.length,
      remainingCount: remainingEntries.length,
    },
    lastRankedVisit: rankedVisits.at(-1),
    restaurantsById,
    reload: () => {
      void visits.refetch();
      rematch();
    },
    recordComparisonStart: (visitId) =>
      setComparedVisitIds((ids) => [...ids.filter((id) => id !== visitId), visitId]),
    recordNotVisited: () => setNotVisitedCount((count) => count + 1),
    skipEntry: ({ key }) => setSkippedKeys((keys) => new Set([...keys, key])),
    restoreSkippedEntries: () => setSkippedKeys(new Set()),
  };
}
