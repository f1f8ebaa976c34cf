import type { Category, Dish, DishSummary } from '../../services/apiTypes';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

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
  const categoryDishes = allDishes.filter((dish) => dish.category === category);
  const suggestions = removeDuplicates([...taggedDishes, ...categoryDishes]);
  const selectedDishes = selectedDishIds.flatMap((id) =>
    allDishes.filter((dish) => dish.id === id),
  );
  return removeDuplicates([...suggestions.slice(0, MAX_SUGGESTION_COUNT), ...selectedDishes]);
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
