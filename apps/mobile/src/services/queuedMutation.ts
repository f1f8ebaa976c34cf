import { api } from './api';
import type { Badge, Comparison, PositionUpdate } from './apiTypes';

export interface QueuedComparison {
  type: 'comparison';
  comparison: Comparison;
}

export interface QueuedPositionUpdate {
  type: 'position';
  visitId: string;
  update: PositionUpdate;
}

export type QueuedMutation = QueuedComparison | QueuedPositionUpdate;

/** Returns the uuid by which the server recognises a repeat of `mutation`. */
export function getMutationId(mutation: QueuedMutation): string {
  return mutation.type === 'comparison' ? mutation.comparison.id : mutation.update.mutationId;
}

/** Resolves to the badges that `mutation` earned. */
export async function sendMutation(mutation: QueuedMutation): Promise<Badge[]> {
  if (mutation.type === 'comparison') {
    await api.post('/comparisons', { body: mutation.comparison });
    return [];
  }
  const { earnedBadges } = await api.put('/visits/{id}/position', {
    path: { id: mutation.visitId },
    body: mutation.update,
  });
  return earnedBadges;
}
