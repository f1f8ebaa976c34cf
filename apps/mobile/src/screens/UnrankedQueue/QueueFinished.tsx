import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconNote } from '../../components/IconNote';
import { OutcomeSummary } from '../../components/OutcomeSummary';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { illustrations } from '../../theme/artwork';
import type { RankedVisit } from '../../utils/personalRanking';
import { LastRankedPill } from './QueueHeader';
import type { QueueCounts } from './useQueueRun';

interface QueueFinishedProps {
  counts: QueueCounts;
  lastRankedVisit: RankedVisit | undefined;
  /** True when the pending items failed to load, so the queue may not be empty. */
  hasUnloadedItems: boolean;
  onRestoreSkipped: () => void;
  onOpenRanking: () => void;
}

export function QueueFinished({
  counts,
  lastRankedVisit,
  hasUnloadedItems,
  onRestoreSkipped,
  onOpenRanking,
}: QueueFinishedProps): ReactElement {
  const { t } = useTranslation('imports');
  const hasSkippedEntries = counts.skippedCount > 0;

  return (
    <Screen
      header={<StackHeader title={t('queue.title')} leadingAction="close" />}
      footer={
        <>
          <Button label={t('queue.seeRanking')} onPress={onOpenRanking} />
          {hasSkippedEntries && (
            <Button
              variant="secondary"
              label={t('queue.reviewSkipped')}
              onPress={onRestoreSkipped}
            />
          )}
        </>
      }
    >
      <OutcomeSummary
        artwork={illustrations.ranking}
        title={t(
          hasSkippedEntries || hasUnloadedItems ? 'queue.skippedTitle' : 'queue.finishedTitle',
        )}
        message={t(hasSkippedEntries ? 'queue.skippedMessage' : 'queue.finishedMessage')}
        stats={[
          { value: counts.rankedCount, label: t('queue.rankedCount') },
          { value: counts.notVisitedCount, label: t('queue.notVisitedCount') },
          { value: counts.skippedCount, label: t('queue.skippedCount') },
        ]}
      >
        {lastRankedVisit && <LastRankedPill visit={lastRankedVisit} />}
        {hasUnloadedItems && <IconNote icon={faLocationDot} text={t('queue.pendingLoadFailed')} />}
      </OutcomeSummary>
    </Screen>
  );
}
