import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { SegmentedBar } from '../../components/SegmentedBar';
import { Text } from '../../components/Text';
import type { ImportJob } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { joinMetadata } from '../../utils/joinMetadata';
import type { ExclusionReason, ReviewCounts } from './reviewRules';

const EXCLUSION_REASONS: ExclusionReason[] = ['closed', 'non_food', 'address_only'];

interface ReviewSummaryCardProps {
  job: ImportJob;
  counts: ReviewCounts;
}

export function ReviewSummaryCard({ job, counts }: ReviewSummaryCardProps): ReactElement {
  const { t } = useTranslation('imports');
  const { byFilter, withoutPositionCount } = counts;
  const notes = [
    describeExclusions(t, counts.byExclusionReason),
    withoutPositionCount > 0 ? t('review.withoutPosition', { count: withoutPositionCount }) : null,
    job.skippedCount > 0 ? t('review.skipped', { count: job.skippedCount }) : null,
  ].filter((note) => note !== null);

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="secondaryText">
        {t('review.from', { source: t(`sources.${job.source}`) })}
      </Text>
      <Text variant="heading" role="heading">
        {joinMetadata(job.title || t('untitled'), t('restaurantCount', { count: byFilter.all }))}
      </Text>
      <SegmentedBar
        label={t('review.breakdown', byFilter)}
        segments={[
          { value: byFilter.matched, color: 'success' },
          { value: byFilter.new, color: 'primary' },
          { value: byFilter.unmatched, color: 'warning' },
        ]}
        style={styles.bar}
      />
      {notes.map((note) => (
        <Text key={note} variant="caption" color="secondaryText">
          {note}
        </Text>
      ))}
    </Card>
  );
}

function describeExclusions(
  t: TFunction<'imports'>,
  countsByReason: ReviewCounts['byExclusionReason'],
): string | null {
  const phrases = EXCLUSION_REASONS.filter((reason) => countsByReason[reason] > 0).map((reason) =>
    t(`review.exclusions.${reason}`, { count: countsByReason[reason] }),
  );
  const last = phrases.pop();
  if (!last) {
    return null;
  }
  const reasons =
    phrases.length > 0 ? t('review.conjunction', { first: phrases.join(', '), last }) : last;
  const count = EXCLUSION_REASONS.reduce((sum, reason) => sum + countsByReason[reason], 0);
  return t('review.unticked', { reasons, count });
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: 10,
  },
  bar: { marginVertical: spacing.sm },
});
