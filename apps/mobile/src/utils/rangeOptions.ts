import type { RangeM } from '../services/apiTypes';

/** In ascending order. */
export const RANGE_OPTIONS_M: readonly RangeM[] = [400, 800, 1500, 3000];

/** Returns undefined for the widest range. */
export function findWiderRangeM(rangeM: RangeM): RangeM | undefined {
  return RANGE_OPTIONS_M.find((option) => option > rangeM);
}
