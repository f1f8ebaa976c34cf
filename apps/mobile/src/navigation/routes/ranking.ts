import type { PositionUpdate } from '../../services/apiTypes';

/** The fields of a position update that are chosen before the first pair. */
export type RankingOptions = Pick<
  PositionUpdate,
  'shouldCreatePost' | 'dishIds' | 'restaurantName' | 'restaurantCategory'
>;

export type RankingRoutes = {
  Register: { restaurantId: string };
  /** With `isQueueRun`, finishing returns to the previous screen instead of showing RankResult. */
  Compare: RankingOptions & { visitId: string; isQueueRun?: boolean };
  RankResult: { visitId: string; mutationId: string };
  EditVisit: { visitId: string };
};
