import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a list's onEndReached. After a failure, only the user's retry loads the next page. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
    void query.fetchNextPage();
  }
}
