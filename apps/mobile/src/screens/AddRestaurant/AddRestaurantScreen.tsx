export function AddRestaurantScreen(): null {
  return null;
}
