import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAuth } from '../contexts/AuthContext';
import type { VisitsResult } from '../hooks/useVisits';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { illustrations } from '../theme/artwork';
import { spacing } from '../theme/layout';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { GuestState } from './GuestState';
import { RowListSkeleton } from './RowListSkeleton';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** A whole screen, for when the visit that it needs is loading, unavailable or gone. */
export function VisitPlaceholder({ visits }: { visits: VisitsResult }): ReactElement {
  const { t } = useTranslation(['ranking', 'common']);
  const navigation = useRootNavigation();
  const { isSignedIn } = useAuth();

  function renderContent() {
    if (!isSignedIn) {
      return <GuestState feature="ranking" />;
    }
    if (visits.data) {
      return (
        <EmptyState
          artwork={illustrations.search}
          title={t('missingVisit.title')}
          message={t('missingVisit.message')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      );
    }
    if (visits.error) {
      return (
        <ErrorState error={visits.error} onRetry={visits.refetch} isRetrying={visits.isFetching} />
      );
    }
    return <RowListSkeleton rowCount={3} style={styles.skeleton} />;
  }

  return <Screen header={<StackHeader />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
