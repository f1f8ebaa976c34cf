import type { Category } from '../services/apiTypes';

/** In the order in which filters and forms list them. */
export const CATEGORIES: readonly Category[] = [
  'korean',
  'noodles',
  'meat',
  'seafood',
  'chinese',
  'japanese',
  'izakaya',
  'bar',
  'cafe',
  'western',
  'other',
];
