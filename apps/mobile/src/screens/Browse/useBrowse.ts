import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useLocation } from '../../contexts/LocationContext';
import { api } from '../../services/api';
import type { Category, RestaurantSummary } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';
import { getOriginParameters, type Origin } from '../../utils/origin';

export interface BrowseFilter {
  category?: Category;
  dishId?: string;
}

export function useBrowse(
  origin: Origin,
  filter: BrowseFilter,
): UseInfiniteQueryResult<RestaurantSummary[]> {
  const { rangeM } = useLocation();
  const parameters = { ...getOriginParameters(origin), range: rangeM, ...filter };

  return useInfiniteQuery({
    queryKey: [...queryKeys.browse, parameters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/restaurants', { query: { ...parameters, offset: pageParam }, signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    // A rating that changes between two requests can put one restaurant on both pages.
    select: ({ pages }) => {
      const restaurants = pages.flatMap((page) => page.restaurants);
      return [...new Map(restaurants.map((entry) => [entry.id, entry])).values()];
    },
  });
}
