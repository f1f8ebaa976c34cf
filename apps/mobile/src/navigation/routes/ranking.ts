export type RankingRoutes = {
  Register: { restaurantId: string };
  Compare: { visitId: string; shouldCreatePost: boolean; isQueueRun?: boolean };
  RankResult: { visitId: string; isQueueRun?: boolean };
  EditVisit: { visitId: string };
};
