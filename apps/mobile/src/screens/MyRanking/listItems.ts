import type { Category, RestaurantSummary, Visit } from '../../services/apiTypes';

export const LIST_NAMES = ['ranked', 'unranked', 'favourites'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface ListItem {
  restaurant: RestaurantSummary;
  /** Undefined for a favourite. */
  visit?: Visit;
}

export interface ListFilter {
  category: Category | null;
  neighbourhoodId: string | null;
}

export const EMPTY_FILTER: ListFilter = { category: null, neighbourhoodId: null };

export function toListItem(visit: Visit): ListItem {
  return { restaurant: visit.restaurant, visit };
}

export function filterItems(items: ListItem[], filter: ListFilter): ListItem[] {
  return items.filter(
    ({ restaurant }) =>
      (filter.category === null || restaurant.category === filter.category) &&
      (filter.neighbourhoodId === null || restaurant.neighbourhood.id === filter.neighbourhoodId),
  );
}

/** Returns one restaurant and the number of items for each distinct key, largest group first. */
export function groupItems(
  items: ListItem[],
  getKey: (restaurant: RestaurantSummary) => string,
): { restaurant: RestaurantSummary; count: number }[] {
  const groups = new Map<string, { restaurant: RestaurantSummary; count: number }>();
  for (const { restaurant } of items) {
    const key = getKey(restaurant);
    groups.set(key, { restaurant, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].sort((first, second) => second.count - first.count);
}
