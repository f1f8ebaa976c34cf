import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { PostCard } from '../../components/PostCard';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { useRestaurantPosts } from '../../hooks/useRestaurantPosts';
import { illustrations } from '../../theme/artwork';

interface RestaurantPostsProps {
  restaurantId: string;
  /** Without it, every loaded post is shown and more can be loaded. */
  maxCount?: number;
}

export function RestaurantPosts({ restaurantId, maxCount }: RestaurantPostsProps): ReactElement {
  const { t } = useTranslation(['restaurant', 'common']);
  const query = useRestaurantPosts(restaurantId);
  const posts = query.data?.slice(0, maxCount);

  if (!posts) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} layout="compact" />
    ) : (
      <RowListSkeleton rowCount={2} leading="avatar" />
    );
  }

  if (posts.length === 0) {
    return (
      <EmptyState
        artwork={illustrations.feed}
        title={t('detail.noPosts')}
        message={t('detail.noPostsMessage')}
        layout="compact"
      />
    );
  }

  return (
    <>
      <DividedRows>
        {posts.map((post) => (
          <PostCard key={post.id} post={post} isRestaurantHidden />
        ))}
      </DividedRows>
      {maxCount === undefined && query.hasNextPage && (
        <Button
          label={t(query.isFetchNextPageError ? 'common:actions.retry' : 'detail.morePosts')}
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
