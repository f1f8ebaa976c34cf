import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useAuth } from '../../contexts/AuthContext';
import type { RootScreenProps } from '../../navigation/types';
import { illustrations } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { PendingItemStep } from './PendingItemStep';
import { QueueFinished } from './QueueFinished';
import { QueueHeader } from './QueueHeader';
import { useQueueRun } from './useQueueRun';
import { VisitStep } from './VisitStep';

export function UnrankedQueueScreen({
  navigation,
}: RootScreenProps<'UnrankedQueue'>): ReactElement {
  const { t } = useTranslation('imports');
  const { account, isSignedIn } = useAuth();
  const [shouldCreatePost, setShouldCreatePost] = useState(account?.shouldPostByDefault ?? true);
  const run = useQueueRun();
  const { currentEntry, counts } = run;
  const completedCount = counts.rankedCount + counts.notVisitedCount + counts.skippedCount;

  if (currentEntry) {
    const header = (
      <QueueHeader
        completedCount={completedCount}
        totalCount={completedCount + counts.remainingCount}
        lastRankedVisit={run.lastRankedVisit}
        onSkip={() => run.skipEntry(currentEntry)}
      />
    );
    if (currentEntry.type === 'pending') {
      return (
        <PendingItemStep
          key={currentEntry.key}
          header={header}
          pendingItem={currentEntry.pendingItem}
          restaurantsById={run.restaurantsById}
          onNotVisited={run.recordNotVisited}
        />
      );
    }
    const visitId = currentEntry.visit.id;
    return (
      <VisitStep
        key={currentEntry.key}
        header={header}
        visit={currentEntry.visit}
        distanceMeters={currentEntry.distanceMeters}
        onNotVisited={run.recordNotVisited}
        onRank={(fields) => {
          run.recordComparisonStart(visitId);
          navigation.navigate('Compare', {
            ...fields,
            visitId,
            shouldCreatePost,
            isQueueRun: true,
          });
        }}
        postToggle={
          <SwitchRow
            label={t('queue.postToFeed')}
            value={shouldCreatePost}
            onValueChange={setShouldCreatePost}
          />
        }
      />
    );
  }

  if (!run.isLoading && completedCount > 0) {
    return (
      <QueueFinished
        counts={counts}
        lastRankedVisit={run.lastRankedVisit}
        hasUnloadedItems={run.loadError !== null}
        onRestoreSkipped={run.restoreSkippedEntries}
        onOpenRanking={() => navigation.popTo('Tabs', { screen: 'MyRanking' })}
      />
    );
  }

  function renderPlaceholder() {
    if (!isSignedIn) {
      return <GuestState feature="ranking" />;
    }
    if (run.isLoading) {
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width="100%" height={8} radius={radii.full} />
          <Skeleton width="100%" height={240} radius={radii.card} />
          <Skeleton width="40%" height={18} />
          <Skeleton width="80%" height={36} radius={radii.full} />
        </SkeletonGroup>
      );
    }
    if (run.loadError) {
      return <ErrorState error={run.loadError} onRetry={run.reload} />;
    }
    return (
      <EmptyState
        artwork={illustrations.inbox}
        title={t('queue.emptyTitle')}
        message={t('queue.emptyMessage')}
        action={{ label: t('queue.emptyAction'), onPress: () => navigation.popTo('ImportSource') }}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('queue.title')} leadingAction="close" />}>
      {renderPlaceholder()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
