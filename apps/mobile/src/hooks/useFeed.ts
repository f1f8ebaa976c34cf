import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { api } from '../services/api';
import type { Post, PostPage } from '../services/apiTypes';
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

/** Returns a function that reloads the first page and drops the rest: a plain refetch requests every loaded page. */
export function useRefreshFeed(): () => Promise<unknown> {
  const queryClient = useQueryClient();

  return () => {
    queryClient.setQueryData<InfiniteData<PostPage>>(
      queryKeys.feed,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.feed }),
      queryClient.invalidateQueries({ queryKey: queryKeys.followSuggestions }),
    ]);
  };
}
