import { createImportItem, createSuggestedItem, NO_POSITION } from '../../../test/imports';
import { countItems, getBulkSelection, matchesFilter } from './reviewRules';

describe('countItems', () => {
  it('counts the selected items that are not confirmed yet as confirmable', () => {
    const actual = countItems([
      createImportItem(),
      createImportItem({ isSelected: false }),
      createImportItem({ isConfirmed: true }),
    ]);

    expect(actual.confirmableCount).toBe(1);
  });

  it('stops counting an exclusion once the item is selected', () => {
    const actual = countItems([
      createImportItem({ exclusionReason: 'closed', isSelected: false }),
      createImportItem({ exclusionReason: 'address_only', isSelected: true }),
    ]);

    expect(actual.byExclusionReason).toEqual({ closed: 1, non_food: 0, address_only: 0 });
  });

  it('counts a suggestion as acceptable only if it is single and the position is exact', () => {
    const actual = countItems([
      createSuggestedItem(),
      createSuggestedItem({ suggestionIds: ['first', 'second'] }),
      createSuggestedItem(NO_POSITION),
    ]);

    expect(actual.acceptableSuggestionCount).toBe(1);
  });

  it('does not count a matched item as lacking a position', () => {
    const actual = countItems([
      createImportItem(NO_POSITION),
      createImportItem({ ...NO_POSITION, matchStatus: 'matched', matchId: 'match' }),
    ]);

    expect(actual.withoutPositionCount).toBe(1);
  });
});

describe('the unresolved filter', () => {
  it.each([
    ['an item that waits for its pin', { ...NO_POSITION, isConfirmed: true }, true],
    ['an unselected item', { isSelected: false }, true],
    ['an item with a visit', { isConfirmed: true, matchId: 'match' }, false],
    ['an excluded item', { isSelected: false, exclusionReason: 'closed' as const }, false],
  ])('evaluates %s', (_, overrides, expected) => {
    expect(matchesFilter(createImportItem(overrides), 'unresolved')).toBe(expected);
  });
});

describe('getBulkSelection', () => {
  it('selects neither excluded items nor probable duplicates', () => {
    const plainItem = createImportItem({ isSelected: false });

    const actual = getBulkSelection([
      plainItem,
      createImportItem({ isSelected: false, exclusionReason: 'address_only' }),
      createSuggestedItem(),
    ]);

    expect(actual).toEqual({ action: 'select', items: [plainItem] });
  });

  it('deselects when only excluded items are unselected', () => {
    const selectedItem = createImportItem();

    const actual = getBulkSelection([
      selectedItem,
      createImportItem({ isSelected: false, exclusionReason: 'closed' }),
    ]);

    expect(actual).toEqual({ action: 'deselect', items: [selectedItem] });
  });

  it('returns null when every item is confirmed', () => {
    expect(getBulkSelection([createImportItem({ isConfirmed: true })])).toBeNull();
  });
});
