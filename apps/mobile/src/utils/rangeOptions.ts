import type { RangeM } from '../services/apiTypes';

/** In ascending order. */
export const RANGE_OPTIONS_M: readonly RangeM[] = [400, 800, 1500, 3000];
