import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Post } from '../services/apiTypes';
import { postPageOptions } from '../services/postPages';
import { queryKeys } from '../services/queryKeys';

/** A restaurant's posts, newest first. `data` joins the pages loaded so far. */
export function useRestaurantPosts(restaurantId: string): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery({
    ...postPageOptions,
    queryKey: [...queryKeys.restaurantPosts, restaurantId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/restaurants/{id}/posts', {
        path: { id: restaurantId },
        query: { cursor: pageParam },
        signal,
      }),
  });
}
