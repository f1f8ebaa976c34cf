import type { Coordinate, PendingImportItem, Visit } from '../../services/apiTypes';
import { computeDistanceMeters } from '../../utils/distance';

export type QueueEntry =
  | { type: 'visit'; key: string; visit: Visit; distanceMeters?: number }
  | { type: 'pending'; key: string; pendingItem: PendingImportItem };

/** Returns the visits, nearest first where there is an `origin`, and then the pending items. */
export function buildQueueEntries(
  unrankedVisits: readonly Visit[],
  pendingItems: readonly PendingImportItem[],
  origin: Coordinate | null,
): QueueEntry[] {
  const visitEntries = unrankedVisits
    .map((visit) => ({
      type: 'visit' as const,
      key: visit.id,
      visit,
      distanceMeters: origin ? computeDistanceMeters(origin, visit.restaurant) : undefined,
    }))
    .sort((first, second) => (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0));
  const pendingEntries = pendingItems.map((pendingItem) => ({
    type: 'pending' as const,
    key: `${pendingItem.importId}/${pendingItem.item.index}`,
    pendingItem,
  }));
  return [...visitEntries, ...pendingEntries];
}
