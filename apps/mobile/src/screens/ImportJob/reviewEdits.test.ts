import {
  createImportItem,
  createImportJob,
  createSuggestedItem,
  NO_POSITION,
} from '../../../test/imports';
import type { ImportDecision, ImportItem } from '../../services/apiTypes';
import { applyEdit, mergeChanges } from './reviewEdits';

function applyDecision(item: ImportItem, decision: Omit<ImportDecision, 'index'>): ImportItem {
  const decisions = [{ index: item.index, ...decision }];
  return applyEdit(createImportJob({ items: [item] }), { type: 'decisions', decisions }).items[0];
}

function acceptSuggestions(item: ImportItem): ImportItem {
  return applyEdit(createImportJob({ items: [item] }), { type: 'acceptSuggestions' }).items[0];
}

describe('applyEdit', () => {
  it('matches and selects a linked item', () => {
    const actual = applyDecision(createSuggestedItem(), { action: 'link', restaurantId: 'other' });

    expect(actual).toMatchObject({
      matchStatus: 'matched',
      matchId: 'other',
      suggestionIds: [],
      isSelected: true,
    });
  });

  it('makes an item new and selected when its suggestion is rejected', () => {
    const actual = applyDecision(createSuggestedItem(), { action: 'unlink' });

    expect(actual).toMatchObject({ matchStatus: 'new', suggestionIds: [], isSelected: true });
  });

  it('keeps an excluded item unselected when its suggestion is rejected', () => {
    const item = createSuggestedItem({ exclusionReason: 'closed' });

    expect(applyDecision(item, { action: 'unlink' }).isSelected).toBe(false);
  });

  it('makes an unlinked item without a position unmatched', () => {
    const item = createImportItem({ ...NO_POSITION, matchStatus: 'matched', matchId: 'match' });

    expect(applyDecision(item, { action: 'unlink' }).matchStatus).toBe('unmatched');
  });

  it('gives a pinned item its position', () => {
    const position = { lat: 35.1, lng: 129 };

    const actual = applyDecision(createImportItem(NO_POSITION), { action: 'pin', position });

    expect(actual).toMatchObject({ ...position, matchStatus: 'new' });
  });

  it('does not change an item that has a visit', () => {
    const item = createImportItem({ isConfirmed: true, matchId: 'match' });

    expect(applyDecision(item, { action: 'deselect' })).toBe(item);
  });

  it('keeps the identity of the other items, so that their rows do not render again', () => {
    const job = createImportJob({ items: [createImportItem(), createImportItem({ index: 1 })] });

    const actual = applyEdit(job, {
      type: 'decisions',
      decisions: [{ index: 0, action: 'deselect' }],
    });

    expect(actual.items[1]).toBe(job.items[1]);
  });

  it('accepts the single suggestion of an item with a position', () => {
    const actual = acceptSuggestions(createSuggestedItem());

    expect(actual).toMatchObject({ matchId: 'suggested', isSelected: true });
  });

  it('does not accept a suggestion on the name alone', () => {
    const item = createSuggestedItem(NO_POSITION);

    expect(acceptSuggestions(item)).toBe(item);
  });
});

describe('mergeChanges', () => {
  it('replaces only the returned items', () => {
    const job = createImportJob({ items: [createImportItem(), createImportItem({ index: 1 })] });
    const changedItem = createImportItem({ index: 1, isSelected: false });

    const actual = mergeChanges(job, { items: [changedItem], restaurants: [] });

    expect(actual.items).toEqual([job.items[0], changedItem]);
  });
});
