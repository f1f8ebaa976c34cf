import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { PostMenuProvider } from '../../contexts/PostMenuContext';
import { useCachedRestaurantSummary, useRestaurant } from '../../hooks/useRestaurant';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/apiError';
import { queryKeys } from '../../services/queryKeys';
import { illustrations } from '../../theme/artwork';
import { DetailContent } from './DetailContent';
import { DetailSkeleton } from './DetailSkeleton';

export function RestaurantDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RestaurantDetail'>): ReactElement {
  const { t } = useTranslation(['restaurant', 'common']);
  const queryClient = useQueryClient();
  const { restaurantId } = route.params;
  const { data: detail, error, refetch, isFetching } = useRestaurant(restaurantId);
  const cachedSummary = useCachedRestaurantSummary(restaurantId);
  const restaurant = detail?.summary ?? cachedSummary;

  if (hasErrorCode(error, 'restaurant_not_found')) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          artwork={illustrations.search}
          title={t('detail.notFound')}
          message={t('detail.notFoundMessage')}
          action={{ label: t('common:actions.search'), onPress: () => navigation.popTo('Search') }}
        />
      </Screen>
    );
  }

  if (!restaurant) {
    return (
      <Screen header={<StackHeader />}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
        ) : (
          <DetailSkeleton />
        )}
      </Screen>
    );
  }

  const refresh = () =>
    Promise.all([
      refetch(),
      queryClient.invalidateQueries({ queryKey: [...queryKeys.restaurantPosts, restaurant.id] }),
    ]);

  return (
    <PostMenuProvider>
      <DetailContent
        restaurant={restaurant}
        detail={detail}
        error={error}
        isFetching={isFetching}
        onRefresh={refresh}
      />
    </PostMenuProvider>
  );
}
