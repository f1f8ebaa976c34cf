import { v4 as createUuid } from 'uuid';

import type { RankingOptions } from '../../navigation/routes/ranking';
import type { Visit } from '../../services/apiTypes';
import type { QueuedComparison, QueuedPositionUpdate } from '../../services/queuedMutation';
import { computeInsertionIndex, type Insertion } from '../../utils/binaryInsertion';

/** The visit to rank, and the other ranked visits, best first. Pivot indexes refer to `opponents`. */
export interface ComparisonSet {
  subject: Visit;
  opponents: Visit[];
}

/** Returns one comparison for each pair that was not skipped. */
export function buildComparisons(
  { subject, opponents }: ComparisonSet,
  insertion: Insertion,
): QueuedComparison[] {
  return insertion.steps
    .filter(({ answer }) => answer !== 'skip')
    .map(({ pivotIndex, answer }) => {
      const opponent = opponents[pivotIndex];
      const [winner, loser] = answer === 'worse' ? [opponent, subject] : [subject, opponent];
      return {
        type: 'comparison',
        comparison: {
          id: createUuid(),
          winnerId: winner.restaurant.id,
          loserId: loser.restaurant.id,
          tie: answer === 'tie',
        },
      };
    });
}

export function buildPositionUpdate(
  { subject, opponents }: ComparisonSet,
  insertion: Insertion,
  options: RankingOptions,
): QueuedPositionUpdate {
  const originalIndex = subject.position === undefined ? undefined : subject.position - 1;
  const index = computeInsertionIndex(insertion, originalIndex);
  return {
    type: 'position',
    visitId: subject.id,
    update: {
      ...options,
      mutationId: createUuid(),
      previousVisitId: opponents[index - 1]?.id ?? null,
      nextVisitId: opponents[index]?.id ?? null,
      fallbackIndex: index,
    },
  };
}
