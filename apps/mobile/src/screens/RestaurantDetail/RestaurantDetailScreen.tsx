export function RestaurantDetailScreen(): null {
  return null;
}
