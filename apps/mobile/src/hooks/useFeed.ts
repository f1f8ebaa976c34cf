import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { api } from '../services/api';
import type { Post } from '../services/apiTypes';
import { postPageOptions } from '../services/postPages';
import { queryKeys } from '../services/queryKeys';

/** `data` joins the pages loaded so far. */
export function useFeed(): UseInfiniteQueryResult<Post[]> {
  const { isSignedIn } = useAuth();

  return useInfiniteQuery({
    ...postPageOptions,
    queryKey: queryKeys.feed,
    queryFn: ({ pageParam, signal }) => api.get('/feed', { query: { cursor: pageParam }, signal }),
    enabled: isSignedIn,
  });
}
