import type { QueuedComparison, QueuedPositionUpdate } from '../src/services/queuedMutation';

export function createQueuedComparison(id: string): QueuedComparison {
  return {
    type: 'comparison',
    comparison: { id, winnerId: 'restaurant-a', loserId: 'restaurant-b', tie: false },
  };
}

export function createQueuedPositionUpdate(mutationId: string): QueuedPositionUpdate {
  return {
    type: 'position',
    visitId: 'visit-a',
    update: { mutationId, previousVisitId: null, fallbackIndex: 0, shouldCreatePost: false },
  };
}
