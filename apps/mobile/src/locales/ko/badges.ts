import type { badges as english } from '../en/badges';

export const badges: typeof english = {};
