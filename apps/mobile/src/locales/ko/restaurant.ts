import type { restaurant as english } from '../en/restaurant';

export const restaurant: typeof english = {};
