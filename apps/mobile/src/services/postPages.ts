import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Post, PostPage } from './apiTypes';
import { queryKeys } from './queryKeys';

/** The options that every infinite query of posts shares. */
export const postPageOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: PostPage): string | undefined => lastPage.nextCursor,
  select: (data: InfiniteData<PostPage>): Post[] => data.pages.flatMap((page) => page.posts),
};

/** Applies `updatePosts` to every cached page of the feed and of restaurants' posts. */
export function updateCachedPosts(
  queryClient: QueryClient,
  updatePosts: (posts: Post[]) => Post[],
): void {
  for (const queryKey of [queryKeys.feed, queryKeys.restaurantPosts]) {
    queryClient.setQueriesData<InfiniteData<PostPage>>(
      { queryKey },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, posts: updatePosts(page.posts) })),
        },
    );
  }
}
