import type { PositionUpdate, Visit } from '../services/apiTypes';
import type { QueuedPositionUpdate } from '../services/queuedMutation';

export type RankedVisit = Visit & { position: number };

export interface PersonalRanking {
  /** Best first, with positions 1..n. */
  ranked: RankedVisit[];
  unranked: Visit[];
}

/** Returns the ranking that the server will hold once it has applied `queuedUpdates` to `visits`. */
export function buildPersonalRanking(
  visits: Visit[],
  queuedUpdates: QueuedPositionUpdate[],
): PersonalRanking {
  let ranked = visits
    .filter((visit) => visit.status === 'ranked')
    .sort((first, second) => (first.position ?? 0) - (second.position ?? 0));
  let unranked = visits.filter((visit) => visit.status === 'unranked');

  for (const { visitId, update } of queuedUpdates) {
    const visit = findVisit({ ranked, unranked }, visitId);
    if (visit) {
      ranked = ranked.filter(({ id }) => id !== visitId);
      unranked = unranked.filter(({ id }) => id !== visitId);
      ranked.splice(findInsertionIndex(ranked, update), 0, applyUpdateFields(visit, update));
    }
  }
  return { ranked: ranked.map((visit, index) => setPosition(visit, index + 1)), unranked };
}

/** Returns `visit` itself if it already has `position`, so that its memoised row is not rendered. */
function setPosition(visit: Visit, position: number): RankedVisit {
  return visit.position === position ? (visit as RankedVisit) : { ...visit, position };
}

type VisitLists = Record<keyof PersonalRanking, Visit[]>;

export function findVisit({ ranked, unranked }: VisitLists, visitId: string): Visit | undefined {
  return [...ranked, ...unranked].find((visit) => visit.id === visitId);
}

export function findRestaurantVisit(
  { ranked, unranked }: VisitLists,
  restaurantId: string,
): Visit | undefined {
  return [...ranked, ...unranked].find((visit) => visit.restaurant.id === restaurantId);
}

/** Follows the server's adjacency rules; see docs/ranking.md. */
function findInsertionIndex(ranked: Visit[], update: PositionUpdate): number {
  if (!update.previousVisitId) {
    return 0;
  }
  const previousIndex = ranked.findIndex(({ id }) => id === update.previousVisitId);
  if (previousIndex >= 0) {
    return previousIndex + 1;
  }
  const nextIndex = ranked.findIndex(({ id }) => id === update.nextVisitId);
  return nextIndex >= 0 ? nextIndex : Math.min(update.fallbackIndex, ranked.length);
}

/** Returns `visit` as it is once ranked, apart from its position. */
export function applyUpdateFields(
  visit: Visit,
  update: Pick<
    PositionUpdate,
    'shouldCreatePost' | 'dishIds' | 'restaurantName' | 'restaurantCategory'
  >,
): Visit {
  const { restaurant } = visit;
  return {
    ...visit,
    status: 'ranked',
    dishIds: update.dishIds ?? visit.dishIds,
    hasPost: visit.hasPost || update.shouldCreatePost,
    restaurant: restaurant.isPublic
      ? restaurant
      : {
          ...restaurant,
          name: update.restaurantName ?? restaurant.name,
          category: update.restaurantCategory ?? restaurant.category,
          isPublic: true,
        },
  };
}
