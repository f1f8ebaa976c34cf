import type {
  ImportChanges,
  ImportDecision,
  ImportItem,
  ImportJob,
  RestaurantSummary,
} from '../../services/apiTypes';
import { getItemPosition, indexRestaurants } from '../../utils/importItem';
import { hasAcceptableSuggestion, isResolved, isSelectedByDefault } from './reviewRules';

export type ReviewEdit =
  | {
      type: 'decisions';
      decisions: ImportDecision[];
      /** The target of a link decision, which the job may not list yet. */
      restaurant?: RestaurantSummary;
    }
  | { type: 'acceptSuggestions' };

/** Predicts the server's result of `edit`. Items that it does not name keep their identity. */
export function applyEdit(job: ImportJob, edit: ReviewEdit): ImportJob {
  if (edit.type === 'acceptSuggestions') {
    return { ...job, items: job.items.map(acceptSuggestion) };
  }
  const decisionsByIndex = new Map(edit.decisions.map((decision) => [decision.index, decision]));
  return {
    ...job,
    items: job.items.map((item) => {
      const decision = decisionsByIndex.get(item.index);
      return decision && !isResolved(item) ? applyDecision(item, decision) : item;
    }),
    restaurants: edit.restaurant ? [...job.restaurants, edit.restaurant] : job.restaurants,
  };
}

/** Replaces the items that the server returned, and adds the restaurants that are new to `job`. */
export function mergeChanges(job: ImportJob, changes: ImportChanges): ImportJob {
  const itemsByIndex = new Map(changes.items.map((item) => [item.index, item]));
  return {
    ...job,
    items: job.items.map((item) => itemsByIndex.get(item.index) ?? item),
    restaurants: [...indexRestaurants([...job.restaurants, ...changes.restaurants]).values()],
  };
}

function applyDecision(item: ImportItem, decision: ImportDecision): ImportItem {
  switch (decision.action) {
    case 'select':
      return { ...item, isSelected: true };
    case 'deselect':
      return { ...item, isSelected: false, isConfirmed: false };
    case 'link':
      return { ...setMatch(item, decision.restaurantId), isSelected: true };
    case 'pin':
      return { ...setMatch({ ...item, ...decision.position }, undefined), isSelected: true };
    case 'unlink':
      return unlinkItem(item);
  }
}

function unlinkItem(item: ImportItem): ImportItem {
  const unlinkedItem = setMatch(item, undefined);
  const wasAwaitingAnswer = item.suggestionIds.length > 0 && Boolean(getItemPosition(item));
  return wasAwaitingAnswer ? restoreDefaultSelection(unlinkedItem) : unlinkedItem;
}

function acceptSuggestion(item: ImportItem): ImportItem {
  return hasAcceptableSuggestion(item)
    ? restoreDefaultSelection(setMatch(item, item.suggestionIds[0]))
    : item;
}

function restoreDefaultSelection(item: ImportItem): ImportItem {
  return { ...item, isSelected: item.isSelected || isSelectedByDefault(item) };
}

function setMatch(item: ImportItem, matchId: string | undefined): ImportItem {
  const statusWithoutMatch = getItemPosition(item) ? 'new' : 'unmatched';
  return {
    ...item,
    matchId,
    suggestionIds: [],
    matchStatus: matchId ? 'matched' : statusWithoutMatch,
  };
}
