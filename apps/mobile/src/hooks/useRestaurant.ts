import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api } from '../services/api';
import type { RestaurantDetail, RestaurantSummary } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { findRestaurantSummary } from '../utils/findRestaurantSummary';

/** Queries whose data lists restaurants. Those that include ranks come first. */
const SUMMARY_SOURCE_KEYS = [
  queryKeys.home,
  queryKeys.browse,
  queryKeys.search,
  queryKeys.duplicates,
  queryKeys.favourites,
  queryKeys.twins,
  queryKeys.map,
  queryKeys.snapshot,
  queryKeys.visits,
  queryKeys.feed,
  queryKeys.profile,
];

export function useRestaurant(restaurantId: string): UseQueryResult<RestaurantDetail> {
  return useQuery({
    queryKey: [...queryKeys.restaurant, restaurantId],
    queryFn: ({ signal }) => api.get('/restaurants/{id}', { path: { id: restaurantId }, signal }),
  });
}

/** The summary that a list has already loaded, to show until useRestaurant has data. */
export function useCachedRestaurantSummary(restaurantId: string): RestaurantSummary | undefined {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const cachedData = SUMMARY_SOURCE_KEYS.map((queryKey) =>
      queryClient.getQueriesData({ queryKey }),
    );
    return findRestaurantSummary(cachedData, restaurantId);
  }, [queryClient, restaurantId]);
}
