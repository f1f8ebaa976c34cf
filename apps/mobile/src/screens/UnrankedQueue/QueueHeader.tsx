import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderTextButton } from '../../components/HeaderTextButton';
import { ProgressBar } from '../../components/ProgressBar';
import { StackHeader } from '../../components/StackHeader';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../theme/layout';
import type { RankedVisit } from '../../utils/personalRanking';

interface QueueHeaderProps {
  completedCount: number;
  totalCount: number;
  lastRankedVisit: RankedVisit | undefined;
  onSkip: () => void;
}

export function QueueHeader({
  completedCount,
  totalCount,
  lastRankedVisit,
  onSkip,
}: QueueHeaderProps): ReactElement {
  const { t } = useTranslation('imports');
  const number = completedCount + 1;

  return (
    <>
      <StackHeader
        title={t('queue.progress', { number, totalCount })}
        leadingAction="close"
        actions={<HeaderTextButton label={t('queue.skip')} onPress={onSkip} />}
      />
      <View style={styles.progress}>
        <ProgressBar value={number} max={totalCount} label={t('queue.progressLabel')} />
        {lastRankedVisit && <LastRankedPill visit={lastRankedVisit} />}
      </View>
    </>
  );
}

export function LastRankedPill({ visit }: { visit: RankedVisit }): ReactElement {
  const { t } = useTranslation('imports');

  return (
    <View aria-live="polite" style={styles.pill}>
      <StatusPill
        tone="success"
        icon={faCheck}
        label={t('queue.lastRanked', { name: visit.restaurant.name, position: visit.position })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  pill: { alignSelf: 'center', maxWidth: '100%' },
});
