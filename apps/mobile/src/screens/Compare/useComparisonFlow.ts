import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useMutationQueue } from '../../contexts/MutationQueueContext';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import type { RankingOptions } from '../../navigation/routes/ranking';
import {
  applyAnswer,
  computeMaxPairCount,
  createInsertion,
  selectPivotIndex,
  undoAnswer,
  type Answer,
} from '../../utils/binaryInsertion';
import { buildComparisons, buildPositionUpdate, type ComparisonSet } from './buildMutations';

/** How long an answered pair stays on screen. Presses in that time are ignored. */
const ANSWER_DISPLAY_MS = 280;

interface ComparisonFlow {
  /** The pair on screen, which after the last answer is the last pair. Null without opponents. */
  pair: { number: number; pivotIndex: number; answer: Answer | null } | null;
  maxPairCount: number;
  canUndo: boolean;
  saveError: Error | null;
  submitAnswer: (answer: Answer) => void;
  undo: () => void;
  save: () => void;
}

/** Runs the insertion on the device, and enqueues its answers only once it is complete. */
export function useComparisonFlow(
  comparisonSet: ComparisonSet,
  options: RankingOptions,
  onSaved: (mutationId: string) => void,
): ComparisonFlow {
  const { haptics } = usePlatformServices();
  const mutationQueue = useMutationQueue();
  const [insertion, setInsertion] = useState(() => createInsertion(comparisonSet.opponents.length));
  const [isShowingAnswer, setIsShowingAnswer] = useState(false);
  const pivotIndex = selectPivotIndex(insertion);
  const isAwaitingAnswer = pivotIndex !== null && !isShowingAnswer;
  const isComplete = pivotIndex === null && !isShowingAnswer;

  const saveMutation = useMutation({
    mutationFn: async () => {
      const positionUpdate = buildPositionUpdate(comparisonSet, insertion, options);
      await mutationQueue.enqueueMutations([
        ...buildComparisons(comparisonSet, insertion),
        positionUpdate,
      ]);
      return positionUpdate.update.mutationId;
    },
  });

  function save() {
    saveMutation.mutate(undefined, { onSuccess: onSaved });
  }

  const handleComplete = useEffectEvent(save);
  useEffect(() => {
    if (isComplete) {
      handleComplete();
    }
  }, [isComplete]);

  useEffect(() => {
    if (!isShowingAnswer) {
      return;
    }
    const timer = setTimeout(() => setIsShowingAnswer(false), ANSWER_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isShowingAnswer]);

  function submitAnswer(answer: Answer) {
    if (isAwaitingAnswer) {
      haptics.trigger(answer === 'skip' ? 'selection' : 'impact');
      setInsertion(applyAnswer(insertion, answer));
      setIsShowingAnswer(true);
    }
  }

  const canUndo = insertion.steps.length > 0 && !isComplete;
  function undo() {
    if (canUndo) {
      haptics.trigger('selection');
      setInsertion(undoAnswer(insertion));
      setIsShowingAnswer(false);
    }
  }

  function getPair(): ComparisonFlow['pair'] {
    const stepCount = insertion.steps.length;
    if (isAwaitingAnswer) {
      return { number: stepCount + 1, pivotIndex, answer: null };
    }
    return stepCount > 0 ? { number: stepCount, ...insertion.steps[stepCount - 1] } : null;
  }

  return {
    pair: getPair(),
    maxPairCount: computeMaxPairCount(insertion.itemCount),
    canUndo,
    saveError: saveMutation.error,
    submitAnswer,
    undo,
    save,
  };
}
