import fc from 'fast-check';

import {
  applyAnswer,
  computeInsertionIndex,
  computeMaxPairCount,
  createInsertion,
  selectPivotIndex,
  undoAnswer,
  type Answer,
  type Insertion,
} from './binaryInsertion';

const MAX_ITEM_COUNT = 64;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

/** Every pair of a list length up to MAX_ITEM_COUNT and an index at which the item belongs. */
const ALL_CASES = Array.from({ length: MAX_ITEM_COUNT + 1 }, (_, itemCount) =>
  Array.from({ length: itemCount + 1 }, (__, targetIndex) => ({ itemCount, targetIndex })),
).flat();

const answersArbitrary = fc.array(fc.constantFrom<Answer>('better', 'worse', 'tie', 'skip'), {
  maxLength: 12,
  size: 'max',
});
const itemCountArbitrary = fc.integer({ min: 0, max: MAX_ITEM_COUNT });

function applyAnswers(itemCount: number, answers: Answer[]): Insertion {
  return answers.reduce(applyAnswer, createInsertion(itemCount));
}

/** Answers as for an item that belongs at `targetIndex`, except at the steps that `overrides` sets. */
function runInsertion(
  { itemCount, targetIndex }: (typeof ALL_CASES)[number],
  overrides: (Answer | undefined)[] = [],
): Insertion {
  let insertion = createInsertion(itemCount);
  let pivotIndex = selectPivotIndex(insertion);
  while (pivotIndex !== null) {
    const trueAnswer = targetIndex <= pivotIndex ? 'better' : 'worse';
    insertion = applyAnswer(insertion, overrides[insertion.steps.length] ?? trueAnswer);
    pivotIndex = selectPivotIndex(insertion);
  }
  return insertion;
}

function isConsistentWithAnswers(insertion: Insertion): boolean {
  const index = computeInsertionIndex(insertion);
  return insertion.steps.every(
    ({ pivotIndex, answer }) =>
      ({
        better: index <= pivotIndex,
        worse: index > pivotIndex,
        tie: index === pivotIndex,
        skip: true,
      })[answer],
  );
}

describe('binary insertion', () => {
  it.each([
    [0, 0],
    [1, 1],
    [7, 3],
    [8, 4],
    [1000, 10],
  ])('allows a list of %i items %i pairs', (itemCount, expected) => {
    expect(computeMaxPairCount(itemCount)).toBe(expected);
  });

  it('returns index 0 for an empty ranking without a pair', () => {
    expect(selectPivotIndex(createInsertion(0))).toBeNull();
    expect(computeInsertionIndex(createInsertion(0))).toBe(0);
  });

  it('finds every target index in every list of up to 64 items', () => {
    const actual = ALL_CASES.map((testCase) => computeInsertionIndex(runInsertion(testCase)));

    expect(actual).toEqual(ALL_CASES.map(({ targetIndex }) => targetIndex));
  });

  it('stays within the bound and agrees with the answers, for every target with skips and ties', () => {
    const overridesArbitrary = fc.array(
      fc.constantFrom<Answer | undefined>(undefined, undefined, 'skip', 'skip', 'tie'),
      { minLength: 7, maxLength: 7 },
    );
    const property = fc.property(overridesArbitrary, (overrides) => {
      const failures = ALL_CASES.filter((testCase) => {
        const insertion = runInsertion(testCase, overrides);
        const isOverBound = insertion.steps.length > computeMaxPairCount(testCase.itemCount);
        return isOverBound || !isConsistentWithAnswers(insertion);
      });
      expect(failures).toEqual([]);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
  });

  it('never repeats a pivot', () => {
    const property = fc.property(itemCountArbitrary, answersArbitrary, (itemCount, answers) => {
      const pivotIndexes = applyAnswers(itemCount, answers).steps.map((step) => step.pivotIndex);
      expect(new Set(pivotIndexes).size).toBe(pivotIndexes.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('restores the previous state on undo', () => {
    const property = fc.property(itemCountArbitrary, answersArbitrary, (itemCount, answers) => {
      const insertion = applyAnswers(itemCount, answers);
      const earlierAnswers = insertion.steps.slice(0, -1).map((step) => step.answer);
      expect(undoAnswer(insertion)).toEqual(applyAnswers(itemCount, earlierAnswers));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ends directly above the pivot after a tie', () => {
    const insertion = applyAnswers(7, ['tie']);

    expect(selectPivotIndex(insertion)).toBeNull();
    expect(computeInsertionIndex(insertion)).toBe(3);
  });

  it('offers the nearest unasked pivots after skips', () => {
    const { steps } = applyAnswers(7, ['skip', 'skip', 'skip']);

    expect(steps.map((step) => step.pivotIndex)).toEqual([3, 2, 4]);
  });

  it('uses the middle of the interval when no pair is left', () => {
    expect(computeInsertionIndex(applyAnswers(7, ['worse', 'skip', 'skip']))).toBe(5);
  });

  it('puts a new item last if every pair was skipped', () => {
    expect(computeInsertionIndex(applyAnswers(7, ['skip', 'skip', 'skip']))).toBe(7);
  });

  it('keeps the original index if every pair was skipped', () => {
    expect(computeInsertionIndex(applyAnswers(7, ['skip', 'skip', 'skip']), 1)).toBe(1);
  });
});
