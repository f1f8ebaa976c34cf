import type { Coordinate, ImportItem, RestaurantSummary } from '../services/apiTypes';
import { computeDistanceMeters, formatDistance } from './distance';

export type RestaurantsById = ReadonlyMap<string, RestaurantSummary>;

export function indexRestaurants(restaurants: readonly RestaurantSummary[]): RestaurantsById {
  return new Map(restaurants.map((restaurant) => [restaurant.id, restaurant]));
}

/** Returns the exact position, never `approximatePosition`. */
export function getItemPosition({ lat, lng }: ImportItem): Coordinate | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Returns undefined for an item without an exact position. */
export function formatItemDistance(item: ImportItem, restaurant: Coordinate): string | undefined {
  const position = getItemPosition(item);
  return position && formatDistance(computeDistanceMeters(position, restaurant));
}

export function listSuggestions(
  item: ImportItem,
  restaurantsById: RestaurantsById,
): RestaurantSummary[] {
  return item.suggestionIds.flatMap((id) => restaurantsById.get(id) ?? []);
}
