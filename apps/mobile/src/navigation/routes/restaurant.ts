export type RestaurantRoutes = {
  Search: undefined;
  AddRestaurant: { name?: string } | undefined;
  RestaurantDetail: { restaurantId: string };
};
