export function CorrectRestaurantScreen(): null {
  return null;
}
