import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ImportItem, ImportJob, ImportResult } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { indexRestaurants } from '../../utils/importItem';
import { ConfirmButton } from './ConfirmButton';
import { ReviewControls } from './ReviewControls';
import { ReviewItemSheet } from './ReviewItemSheet';
import { ReviewRow } from './ReviewRow';
import { countItems, matchesFilter, type ReviewFilter } from './reviewRules';
import { ReviewSummaryCard } from './ReviewSummaryCard';
import { useReviewEdits } from './useReviewEdits';

interface ImportReviewProps {
  /** Has at least one item. */
  savedJob: ImportJob;
  onRefresh: () => Promise<unknown>;
  onConfirmed: (result: ImportResult) => void;
  onStartRanking: () => void;
}

const getItemKey = (item: ImportItem) => String(item.index);
const getItemType = (item: ImportItem) => (item.suggestionIds.length > 0 ? 'question' : 'plain');
/** The rows of a new filter must not be aligned with those of the previous one. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function ImportReview({
  savedJob,
  onRefresh,
  onConfirmed,
  onStartRanking,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const refreshControl = useRefreshControl(onRefresh);
  const { job, saveEdit, waitForSaves } = useReviewEdits(savedJob);
  const counts = useMemo(() => countItems(job.items), [job.items]);
  const restaurantsById = useMemo(() => indexRestaurants(job.restaurants), [job.restaurants]);
  const [filter, setFilter] = useState<ReviewFilter>(
    job.status === 'done' && counts.byFilter.unresolved > 0 ? 'unresolved' : 'all',
  );
  const visibleItems = useMemo(
    () => (filter === 'all' ? job.items : job.items.filter((item) => matchesFilter(item, filter))),
    [job.items, filter],
  );
  const [sheet, setSheet] = useState({ item: job.items[0], isOpen: false });
  const openSheet = useCallback((item: ImportItem) => setSheet({ item, isOpen: true }), []);

  const renderItem = useCallback(
    ({ item }: { item: ImportItem }) => (
      <ReviewRow
        item={item}
        source={job.source}
        restaurant={restaurantsById.get(item.matchId ?? item.suggestionIds[0])}
        onEdit={saveEdit}
        onOpen={openSheet}
      />
    ),
    [job.source, restaurantsById, saveEdit, openSheet],
  );

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={
        <ConfirmButton
          job={job}
          confirmableCount={counts.confirmableCount}
          waitForSaves={waitForSaves}
          onConfirmed={onConfirmed}
          onStartRanking={onStartRanking}
        />
      }
    >
      <FlashList
        data={visibleItems}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <ReviewSummaryCard job={job} counts={counts} />
            <ReviewControls
              counts={counts}
              filter={filter}
              hasUnresolvedFilter={job.status === 'done'}
              visibleItems={visibleItems}
              onFilterChange={setFilter}
              onEdit={saveEdit}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            layout="compact"
            artwork={illustrations.success}
            title={t('review.filterEmpty')}
            action={{ label: t('review.showAll'), onPress: () => setFilter('all') }}
          />
        }
      />
      <ReviewItemSheet
        {...sheet}
        restaurantsById={restaurantsById}
        onEdit={saveEdit}
        onClose={() => setSheet((previous) => ({ ...previous, isOpen: false }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
});
