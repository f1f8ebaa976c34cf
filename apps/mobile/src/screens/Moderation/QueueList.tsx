import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import type { ModerationQueue } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { DuplicateCandidateCard } from './DuplicateCandidateCard';
import { ReportedPostCard } from './ReportedPostCard';
import { RestaurantReportCard } from './RestaurantReportCard';
import { countOpenItems, type QueueTab } from './queueTabs';

const EMPTY_ARTWORK = {
  posts: illustrations.moderation,
  restaurants: illustrations.map,
  duplicates: illustrations.sparkles,
};

interface QueueListProps {
  queue: ModerationQueue;
  tab: QueueTab;
  isRefreshing: boolean;
  onRefresh: () => Promise<unknown>;
}

export function QueueList({ queue, tab, isRefreshing, onRefresh }: QueueListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const cards = renderCards(queue, tab);
  const unlistedCount = countOpenItems(queue, tab) - cards.length;

  if (cards.length === 0) {
    return (
      <EmptyState
        artwork={EMPTY_ARTWORK[tab]}
        title={t(`empty.${tab}.title`)}
        message={t(`empty.${tab}.message`)}
        secondaryAction={{ label: t('empty.refresh'), onPress: onRefresh, isLoading: isRefreshing }}
      />
    );
  }

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <View style={styles.cards}>
        {cards}
        {unlistedCount > 0 && (
          <Text variant="metadata" color="secondaryText" align="center">
            {t('moreItems', { count: unlistedCount })}
          </Text>
        )}
      </View>
    </ScreenScrollView>
  );
}

function renderCards(queue: ModerationQueue, tab: QueueTab): ReactElement[] {
  switch (tab) {
    case 'posts':
      return queue.reportedPosts.map((post) => <ReportedPostCard key={post.postId} post={post} />);
    case 'restaurants':
      return queue.restaurantReports.map((report) => (
        <RestaurantReportCard key={report.id} report={report} />
      ));
    case 'duplicates':
      return queue.duplicateCandidates.map((candidate) => (
        <DuplicateCandidateCard key={candidate.id} candidate={candidate} />
      ));
  }
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg, paddingTop: spacing.lg },
});
