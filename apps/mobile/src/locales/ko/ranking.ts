import type { ranking as english } from '../en/ranking';

export const ranking: typeof english = {};
