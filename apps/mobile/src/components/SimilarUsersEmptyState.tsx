import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../navigation/useRootNavigation';
import type { SimilarityOverview } from '../services/apiTypes';
import { illustrations } from '../theme/artwork';
import { spacing } from '../theme/layout';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface SimilarUsersEmptyStateProps {
  overview: SimilarityOverview;
  layout: 'list' | 'compact';
}

/** Says why there are no twins: too few ranked restaurants, or no user who shares enough of them. */
export function SimilarUsersEmptyState({
  overview,
  layout,
}: SimilarUsersEmptyStateProps): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const { rankedCount, requiredRankedCount: requiredCount } = overview;
  const isCompact = layout === 'compact';
  const action = { label: t('twins.rankRestaurant'), onPress: () => navigation.navigate('Search') };

  if (rankedCount >= requiredCount) {
    return (
      <EmptyState
        layout={layout}
        artwork={illustrations.search}
        title={t('twins.emptyTitle')}
        message={t('twins.emptyMessage', { requiredCount })}
        action={action}
      />
    );
  }

  const progressLabel = t('twins.progress', { rankedCount, requiredCount });
  return (
    <View>
      <EmptyState
        layout={layout}
        artwork={illustrations.similarUsers}
        title={t('twins.requirementTitle', { count: requiredCount })}
        message={isCompact ? undefined : t('twins.requirementMessage')}
      />
      <View style={[styles.progress, isCompact && styles.compactProgress]}>
        <ProgressBar value={rankedCount} max={requiredCount} label={progressLabel} />
        <Text variant="metadata" color="secondaryText" align="center">
          {progressLabel}
        </Text>
        <Button
          {...action}
          size={isCompact ? 'small' : 'regular'}
          style={isCompact ? styles.compactButton : styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  compactProgress: { paddingBottom: spacing.md },
  button: { marginTop: spacing.lg },
  compactButton: { alignSelf: 'center' },
});
