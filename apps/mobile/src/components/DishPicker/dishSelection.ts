import type { Category, Dish, DishSummary } from '../../services/apiTypes';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { COMMON_DISH_IDS } from './commonDishIds';

/** The limit of `dishIds` in the API. */
export const MAX_SELECTED_DISH_COUNT = 10;

const MAX_SUGGESTION_COUNT = 8;
const MAX_RESULT_COUNT = 9;

interface SuggestionSources {
  /** The restaurant's own dishes, most frequent first. */
  taggedDishes: DishSummary[];
  allDishes: Dish[];
  category: Category;
  selectedDishIds: string[];
}

/** Returns the restaurant's dishes, then its category's, then any selected dish that is in neither. */
export function listSuggestedDishes({
  taggedDishes,
  allDishes,
  category,
  selectedDishIds,
}: SuggestionSources): DishSummary[] {
  const findDishes = (ids: string[]) =>
    ids.flatMap((id) => allDishes.find((dish) => dish.id === id) ?? []);
  // The dishes of `other` say nothing about a restaurant whose category is unknown.
  const categoryDishes =
    category === 'other' ? [] : allDishes.filter((dish) => dish.category === category);
  const suggestions = removeDuplicates([
    ...taggedDishes,
    ...findDishes(COMMON_DISH_IDS[category] ?? []),
    ...categoryDishes,
  ]);
  return removeDuplicates([
    ...suggestions.slice(0, MAX_SUGGESTION_COUNT),
    ...findDishes(selectedDishIds),
  ]);
}

/** Lists names that start with `query`, then names that contain it, then aliases that do. */
export function searchDishes(dishes: Dish[], query: string): Dish[] {
  const normalizedQuery = normalizeSearchText(query);
  const startsWithQuery = (text: string) => normalizeSearchText(text).startsWith(normalizedQuery);
  const containsQuery = (text: string) => normalizeSearchText(text).includes(normalizedQuery);
  const matches = [
    ...dishes.filter(({ name }) => [name.en, name.ko].some(startsWithQuery)),
    ...dishes.filter(({ name }) => [name.en, name.ko].some(containsQuery)),
    ...dishes.filter(({ aliases }) => aliases.some(containsQuery)),
  ];
  return removeDuplicates(matches).slice(0, MAX_RESULT_COUNT);
}

function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
