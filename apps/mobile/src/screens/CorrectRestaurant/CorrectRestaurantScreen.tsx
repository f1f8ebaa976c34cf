import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { ModeratorGate } from '../../components/ModeratorGate';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useRestaurant } from '../../hooks/useRestaurant';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme/layout';
import { CorrectionForm } from './CorrectionForm';

export function CorrectRestaurantScreen({
  route,
}: RootScreenProps<'CorrectRestaurant'>): ReactElement {
  const { t } = useTranslation('moderation');
  const { data: detail, error, isFetching, refetch } = useRestaurant(route.params.restaurantId);

  return (
    <ModeratorGate title={t('correction.title')}>
      {detail ? (
        <CorrectionForm restaurant={detail.summary} />
      ) : (
        <Screen header={<StackHeader title={t('correction.title')} />}>
          {error ? (
            <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
          ) : (
            <SkeletonGroup style={styles.skeleton}>
              <Skeleton width="100%" height={72} radius={radii.button} />
              <Skeleton width="100%" height={44} radius={radii.button} />
              <Skeleton width="100%" height={72} radius={radii.button} />
              <Skeleton width="100%" height={160} radius={radii.button} />
            </SkeletonGroup>
          )}
        </Screen>
      )}
    </ModeratorGate>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.gutter },
});
