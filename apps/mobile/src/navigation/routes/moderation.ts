export type ModerationRoutes = {
  Moderation: undefined;
  MergePreview: { restaurantId: string; duplicateId: string };
  CorrectRestaurant: { restaurantId: string };
};
