import type { QueryClient } from '@tanstack/react-query';

export type SnapshotName = 'home' | 'map';

/**
 * The root of every query key. Append parameters to a root, as in `[...queryKeys.restaurant, id]`;
 * the root alone then invalidates all of them.
 */
export const queryKeys = {
  account: ['account'],
  blockedUsers: ['blockedUsers'],
  browse: ['browse'],
  dishes: ['dishes'],
  duplicates: ['duplicates'],
  favourites: ['favourites'],
  feed: ['feed'],
  follows: ['follows'],
  followSuggestions: ['followSuggestions'],
  home: ['home'],
  imports: ['imports'],
  map: ['map'],
  moderation: ['moderation'],
  neighbourhoods: ['neighbourhoods'],
  pendingImportItems: ['pendingImportItems'],
  profile: ['profile'],
  restaurant: ['restaurant'],
  restaurantPosts: ['restaurantPosts'],
  search: ['search'],
  snapshot: ['snapshot'],
  twins: ['twins'],
  visits: ['visits'],
} as const;

const RANKING_DEPENDENT_KEYS = [
  queryKeys.visits,
  queryKeys.home,
  queryKeys.browse,
  queryKeys.map,
  queryKeys.search,
  queryKeys.restaurant,
  queryKeys.restaurantPosts,
  queryKeys.favourites,
  queryKeys.feed,
  queryKeys.profile,
  queryKeys.twins,
];

/** Invalidates every query that a changed visit, comparison or position can affect. */
export async function invalidateRankingQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    RANKING_DEPENDENT_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}
