import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { Divider } from '../../components/Divider';
import { ErrorState } from '../../components/ErrorState';
import { NextPageFooter } from '../../components/NextPageFooter';
import { PostCard } from '../../components/PostCard';
import { useFeed, useRefreshFeed } from '../../hooks/useFeed';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { Post } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { loadNextPage } from '../../utils/pagination';
import { FeedEnd } from './FeedEnd';
import { FeedSkeleton } from './FeedSkeleton';
import { FollowSuggestions } from './FollowSuggestions';
import { useAreSuggestionsFirst } from './useAreSuggestionsFirst';

const renderPost = ({ item }: { item: Post }) => <PostCard post={item} />;
const getPostId = (post: Post) => post.id;
const getPostType = (post: Post) => (post.photoUrl ? 'photo' : 'artwork');

export function FeedList({ userId }: { userId: string }): ReactElement {
  const query = useFeed();
  const areSuggestionsFirst = useAreSuggestionsFirst(userId);
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = useRefreshControl(useRefreshFeed());
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  if (!query.data) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
    ) : (
      <FeedSkeleton />
    );
  }

  const isEmpty = query.data.length === 0;
  const hasLeadingSuggestions = isEmpty || areSuggestionsFirst;

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      renderItem={renderPost}
      keyExtractor={getPostId}
      getItemType={getPostType}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={hasLeadingSuggestions ? <FollowSuggestions /> : null}
      ListFooterComponent={
        query.hasNextPage ? (
          <NextPageFooter query={query} />
        ) : (
          <>
            <FeedEnd isEmpty={isEmpty} />
            {!hasLeadingSuggestions && <FollowSuggestions />}
          </>
        )
      }
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      // By default the list keeps its offset from the old first post, which hides new posts above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}
