import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { useAuth } from '../../contexts/AuthContext';
import { useVisits } from '../../hooks/useVisits';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme/layout';
import { RankingLists } from './RankingLists';

export function MyRankingScreen(): ReactElement {
  const { t } = useTranslation('ranking');
  const navigation = useRootNavigation();
  const { isSignedIn, requireSignIn } = useAuth();
  const visits = useVisits();

  function renderContent() {
    if (!isSignedIn) {
      return <GuestState feature="ranking" />;
    }
    if (visits.data) {
      return <RankingLists ranking={visits.data} refetchVisits={visits.refetch} />;
    }
    if (visits.error) {
      return (
        <ErrorState error={visits.error} onRetry={visits.refetch} isRetrying={visits.isFetching} />
      );
    }
    return <RowListSkeleton hasRank rowCount={8} style={styles.skeleton} />;
  }

  return (
    <Screen
      header={
        <LargeTitleHeader
          title={t('title')}
          actions={
            <>
              <IconButton
                variant="round"
                icon={faFileImport}
                label={t('importFavourites')}
                onPress={() => requireSignIn(() => navigation.navigate('ImportSource'))}
              />
              <IconButton
                variant="round"
                icon={faPlus}
                label={t('addRestaurant')}
                onPress={() => navigation.navigate('Search')}
              />
            </>
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
