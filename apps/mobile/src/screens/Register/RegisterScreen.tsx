import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCachedRestaurantSummary, useRestaurant } from '../../hooks/useRestaurant';
import { useVisits } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/types';
import type { RestaurantSummary, Visit } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { radii, spacing } from '../../theme/layout';
import { findRestaurantVisit } from '../../utils/personalRanking';
import { RegisterForm } from './RegisterForm';

interface Subject {
  restaurant: RestaurantSummary;
  visit: Visit | undefined;
}

export function RegisterScreen({ navigation, route }: RootScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const { isSignedIn } = useAuth();
  const isOffline = useIsOffline();
  const visits = useVisits();
  const detail = useRestaurant(route.params.restaurantId);
  const cachedSummary = useCachedRestaurantSummary(route.params.restaurantId);

  // The first loaded subject is kept, so that a refetch cannot replace a form that is in use.
  const [subject, setSubject] = useState<Subject | null>(null);
  if (subject === null && visits.data) {
    const visit = findRestaurantVisit(visits.data, detail.data?.id ?? route.params.restaurantId);
    const restaurant = visit?.restaurant ?? detail.data?.summary ?? cachedSummary;
    if (restaurant) {
      setSubject({ restaurant, visit });
    }
  }

  const rankedVisitId = subject?.visit?.status === 'ranked' ? subject.visit.id : null;
  useEffect(() => {
    if (rankedVisitId !== null) {
      navigation.replace('Compare', { visitId: rankedVisitId, shouldCreatePost: false });
    }
  }, [navigation, rankedVisitId]);

  if (subject !== null && rankedVisitId === null) {
    return <RegisterForm restaurant={subject.restaurant} visit={subject.visit} />;
  }

  function refetchAll() {
    void visits.refetch();
    void detail.refetch();
  }

  function renderPlaceholder() {
    if (!isSignedIn) {
      return <GuestState feature="ranking" />;
    }
    const error = visits.data ? detail.error : visits.error;
    if (error && isOffline) {
      return (
        <EmptyState
          artwork={illustrations.offline}
          title={t('needsConnection')}
          message={t('register.offlineMessage')}
          action={{ label: t('common:actions.retry'), onPress: refetchAll }}
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetchAll} />;
    }
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="100%" height={88} radius={radii.card} />
        <Skeleton width="100%" height={112} radius={radii.button} />
        <Skeleton width="70%" height={36} radius={radii.full} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen header={<StackHeader title={t('register.title')} />}>{renderPlaceholder()}</Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.gutter },
});
