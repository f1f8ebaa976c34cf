import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';

import { Divider } from '../../components/Divider';
import { ErrorState } from '../../components/ErrorState';
import { NextPageFooter } from '../../components/NextPageFooter';
import { PostCard } from '../../components/PostCard';
import { useFeed } from '../../hooks/useFeed';
import { useProfile } from '../../hooks/useProfile';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { Post } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';
import { spacing } from '../../theme/layout';
import { loadNextPage } from '../../utils/pagination';
import { FeedEnd } from './FeedEnd';
import { FeedSkeleton } from './FeedSkeleton';
import { FollowSuggestions } from './FollowSuggestions';

/** A user who follows fewer people than this sees suggestions above the posts, and otherwise below. */
const MIN_FOLLOWING_COUNT = 5;

const renderPost = ({ item }: { item: Post }) => <PostCard post={item} />;
const getPostId = (post: Post) => post.id;
const getPostType = (post: Post) => (post.photoUrl ? 'photo' : 'artwork');

export function FeedList({ userId }: { userId: string }): ReactElement {
  const { data: profile } = useProfile(userId);
  const query = useFeed();
  const queryClient = useQueryClient();
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: queryKeys.followSuggestions }),
    ]),
  );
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
  const areSuggestionsFirst =
    isEmpty || (profile !== undefined && profile.followingCount < MIN_FOLLOWING_COUNT);

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      renderItem={renderPost}
      keyExtractor={getPostId}
      getItemType={getPostType}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={areSuggestionsFirst ? <FollowSuggestions /> : null}
      ListFooterComponent={
        query.hasNextPage ? (
          <NextPageFooter query={query} />
        ) : (
          <>
            <FeedEnd isEmpty={isEmpty} />
            {!areSuggestionsFirst && <FollowSuggestions />}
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
