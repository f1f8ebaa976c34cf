/** How the inserted item compares with the pivot. */
export type Answer = 'better' | 'worse' | 'tie' | 'skip';

export interface InsertionStep {
  pivotIndex: number;
  answer: Answer;
}

/** The insertion of one item into a list that is ordered best first. See docs/ranking.md. */
export interface Insertion {
  /** The length of the list, without the inserted item. */
  itemCount: number;
  steps: InsertionStep[];
}

/** The insertion index is in [lowerBound, upperBound], and a pivot is in [lowerBound, upperBound). */
interface Interval {
  lowerBound: number;
  upperBound: number;
}

export function createInsertion(itemCount: number): Insertion {
  return { itemCount, steps: [] };
}

export function computeMaxPairCount(itemCount: number): number {
  return Math.ceil(Math.log2(itemCount + 1));
}

/** Returns the unasked index nearest to the midpoint, or null once the insertion is complete. */
export function selectPivotIndex(insertion: Insertion): number | null {
  if (insertion.steps.length >= computeMaxPairCount(insertion.itemCount)) {
    return null;
  }
  const interval = computeInterval(insertion);
  const { lowerBound, upperBound } = interval;
  const midpoint = computeMidpoint(interval);
  const askedIndexes = new Set(insertion.steps.map((step) => step.pivotIndex));
  const isAvailable = (index: number) =>
    index >= lowerBound && index < upperBound && !askedIndexes.has(index);

  for (let distance = 0; distance < upperBound - lowerBound; distance += 1) {
    const pivotIndex = [midpoint - distance, midpoint + distance].find(isAvailable);
    if (pivotIndex !== undefined) {
      return pivotIndex;
    }
  }
  return null;
}

/** Returns `insertion` unchanged if it is complete. */
export function applyAnswer(insertion: Insertion, answer: Answer): Insertion {
  const pivotIndex = selectPivotIndex(insertion);
  if (pivotIndex === null) {
    return insertion;
  }
  return { ...insertion, steps: [...insertion.steps, { pivotIndex, answer }] };
}

export function undoAnswer(insertion: Insertion): Insertion {
  return { ...insertion, steps: insertion.steps.slice(0, -1) };
}

/** If every pair was skipped, the result is `originalIndex`, which for a new item is the end. */
export function computeInsertionIndex(
  insertion: Insertion,
  originalIndex = insertion.itemCount,
): number {
  const isUnanswered = insertion.steps.every((step) => step.answer === 'skip');
  return isUnanswered ? originalIndex : computeMidpoint(computeInterval(insertion));
}

function computeInterval({ itemCount, steps }: Insertion): Interval {
  let lowerBound = 0;
  let upperBound = itemCount;
  for (const { pivotIndex, answer } of steps) {
    if (answer === 'better') {
      upperBound = pivotIndex;
    } else if (answer === 'worse') {
      lowerBound = pivotIndex + 1;
    } else if (answer === 'tie') {
      lowerBound = pivotIndex;
      upperBound = pivotIndex;
    }
  }
  return { lowerBound, upperBound };
}

function computeMidpoint({ lowerBound, upperBound }: Interval): number {
  return Math.floor((lowerBound + upperBound) / 2);
}
