import type { ImportItem } from '../../services/apiTypes';
import { getItemPosition } from '../../utils/importItem';

export type ReviewFilter = 'all' | 'unresolved' | ImportItem['matchStatus'];
export type ExclusionReason = NonNullable<ImportItem['exclusionReason']>;

export interface ReviewCounts {
  byFilter: Record<ReviewFilter, number>;
  /** Counts only the items that are still unselected. */
  byExclusionReason: Record<ExclusionReason, number>;
  /** Items that the next confirmation adds. */
  confirmableCount: number;
  /** Confirmable items that have neither a match nor a position. */
  withoutPositionCount: number;
  acceptableSuggestionCount: number;
}

/** A resolved item has a visit, and no decision changes it. */
export function isResolved(item: ImportItem): boolean {
  return item.isConfirmed && item.matchId !== undefined;
}

/** "Accept all" needs exact coordinates, because a chain's name does not identify the outlet. */
export function hasAcceptableSuggestion(item: ImportItem): boolean {
  return !item.isConfirmed && item.suggestionIds.length === 1 && Boolean(getItemPosition(item));
}

/** False for an excluded item, and for one that confirming would create beside its suggestion. */
export function isSelectedByDefault(item: ImportItem): boolean {
  return !item.exclusionReason && (item.suggestionIds.length === 0 || !getItemPosition(item));
}

export function matchesFilter(item: ImportItem, filter: ReviewFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unresolved':
      return !isResolved(item) && (item.isSelected || !item.exclusionReason);
    default:
      return item.matchStatus === filter;
  }
}

/** Makes a single pass, because it runs over up to 10,000 items after each decision. */
export function countItems(items: readonly ImportItem[]): ReviewCounts {
  const counts: ReviewCounts = {
    byFilter: { all: items.length, unresolved: 0, matched: 0, new: 0, unmatched: 0 },
    byExclusionReason: { closed: 0, non_food: 0, address_only: 0 },
    confirmableCount: 0,
    withoutPositionCount: 0,
    acceptableSuggestionCount: 0,
  };
  for (const item of items) {
    const isConfirmable = item.isSelected && !item.isConfirmed;
    counts.byFilter[item.matchStatus] += 1;
    if (matchesFilter(item, 'unresolved')) {
      counts.byFilter.unresolved += 1;
    }
    if (item.exclusionReason && !item.isSelected) {
      counts.byExclusionReason[item.exclusionReason] += 1;
    }
    if (isConfirmable) {
      counts.confirmableCount += 1;
    }
    if (isConfirmable && !item.matchId && !getItemPosition(item)) {
      counts.withoutPositionCount += 1;
    }
    if (hasAcceptableSuggestion(item)) {
      counts.acceptableSuggestionCount += 1;
    }
  }
  return counts;
}

/**
 * Returns the next bulk action for `items`: select those that are selected by default, or, when
 * they all are selected, deselect every item. Returns null when neither would change an item.
 */
export function getBulkSelection(
  items: readonly ImportItem[],
): { action: 'select' | 'deselect'; items: ImportItem[] } | null {
  const unconfirmedItems = items.filter((item) => !item.isConfirmed);
  const itemsToSelect = unconfirmedItems.filter(
    (item) => !item.isSelected && isSelectedByDefault(item),
  );
  if (itemsToSelect.length > 0) {
    return { action: 'select', items: itemsToSelect };
  }
  const selectedItems = unconfirmedItems.filter((item) => item.isSelected);
  return selectedItems.length > 0 ? { action: 'deselect', items: selectedItems } : null;
}
