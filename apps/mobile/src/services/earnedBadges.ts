import { createStore } from 'zustand';

import type { Badge } from './apiTypes';

/** Badges by the `mutationId` that earned them. The result screen can mount before or after they arrive. */
export const earnedBadgesStore = createStore<Partial<Record<string, Badge[]>>>(() => ({}));
