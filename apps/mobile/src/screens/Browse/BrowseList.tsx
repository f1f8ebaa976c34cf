import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommunityRankRow } from '../../components/CommunityRankRow';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { useLocation } from '../../contexts/LocationContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useBottomInset } from '../../navigation/useBottomInset';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { formatDistance } from '../../utils/distance';
import type { Origin } from '../../utils/origin';
import { findWiderRangeM } from '../../utils/rangeOptions';
import { useBrowse, type BrowseFilter } from './useBrowse';

interface BrowseListProps {
  origin: Origin;
  filter: BrowseFilter;
  heading: ReactElement;
  onClearFilter: () => void;
}

export function BrowseList({
  origin,
  filter,
  heading,
  onClearFilter,
}: BrowseListProps): ReactElement {
  const query = useBrowse(origin, filter);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomInset() + spacing.lg;

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  };

  const renderFooter = () => {
    if (query.isPending || query.isFetchingNextPage) {
      return <RowListSkeleton hasRank rowCount={query.isPending ? 7 : 2} />;
    }
    if (query.isLoadingError) {
      return <ErrorState layout="compact" error={query.error} onRetry={query.refetch} />;
    }
    if (query.isFetchNextPageError) {
      return <ErrorState layout="compact" error={query.error} onRetry={query.fetchNextPage} />;
    }
    const isFiltered = Boolean(filter.category ?? filter.dishId);
    return query.data.length === 0 ? (
      <NoResults onClearFilter={isFiltered ? onClearFilter : undefined} />
    ) : null;
  };

  return (
    <FlashList
      data={query.data}
      keyExtractor={(restaurant) => restaurant.id}
      renderItem={({ item, index }) => (
        <CommunityRankRow rank={index + 1} restaurant={item} origin={origin} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={heading}
      ListFooterComponent={renderFooter()}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

function NoResults({ onClearFilter }: { onClearFilter: (() => void) | undefined }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  const { rangeM, setRangeM } = useLocation();
  const widerRangeM = findWiderRangeM(rangeM);

  return (
    <EmptyState
      layout="compact"
      artwork={illustrations.search}
      title={t(onClearFilter ? 'browse.emptyFilteredTitle' : 'browse.emptyTitle', {
        distance: formatDistance(rangeM),
      })}
      message={t(onClearFilter ? 'browse.emptyFilteredMessage' : 'top.emptyMessage')}
      action={
        widerRangeM
          ? {
              label: t('range.widenAction', { distance: formatDistance(widerRangeM) }),
              onPress: () => setRangeM(widerRangeM),
            }
          : { label: t('top.rank'), onPress: () => navigation.navigate('Search') }
      }
      secondaryAction={onClearFilter && { label: t('browse.clearFilters'), onPress: onClearFilter }}
    />
  );
}
