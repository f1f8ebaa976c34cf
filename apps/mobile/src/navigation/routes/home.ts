import type { Category } from '../../services/apiTypes';

export type HomeRoutes = {
  NeighbourhoodPicker: undefined;
  Browse: { dishId?: string; category?: Category } | undefined;
};
