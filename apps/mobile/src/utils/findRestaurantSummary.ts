import type { MapPin, RestaurantSummary } from '../services/apiTypes';

function isRestaurant(value: object, restaurantId: string): value is RestaurantSummary | MapPin {
  return 'id' in value && value.id === restaurantId && 'rankerCount' in value && 'name' in value;
}

/** Searches API responses of any shape, depth first, for a restaurant's summary or map pin. */
export function findRestaurantSummary(
  value: unknown,
  restaurantId: string,
): RestaurantSummary | undefined {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  if (isRestaurant(value, restaurantId)) {
    // A map pin lacks these fields, and is always an open, public restaurant.
    return { address: '', isClosed: false, isPublic: true, ...value };
  }
  for (const child of Object.values(value)) {
    const summary = findRestaurantSummary(child, restaurantId);
    if (summary) {
      return summary;
    }
  }
  return undefined;
}
