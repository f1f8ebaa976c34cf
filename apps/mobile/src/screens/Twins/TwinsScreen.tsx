import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DividedRows } from '../../components/DividedRows';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { SimilarUserRow } from '../../components/SimilarUserRow';
import { SimilarUsersEmptyState } from '../../components/SimilarUsersEmptyState';
import { useAuth } from '../../contexts/AuthContext';
import { useSimilarUsers } from '../../hooks/useSimilarUsers';
import { PreferredRestaurantSection } from './PreferredRestaurantSection';
import { TwinsSkeleton } from './TwinsSkeleton';

export function TwinsScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { isSignedIn } = useAuth();

  return (
    <Screen header={<StackHeader title={t('twins.title')} />}>
      {isSignedIn ? <SimilarUserList /> : <GuestState feature="profile" />}
    </Screen>
  );
}

function SimilarUserList() {
  const { t } = useTranslation('social');
  const { data, error, isFetching, refetch } = useSimilarUsers();

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
    ) : (
      <TwinsSkeleton />
    );
  }

  if (data.similarUsers.length === 0) {
    return (
      <ScreenScrollView onRefresh={refetch} contentContainerStyle={styles.emptyContent}>
        <SimilarUsersEmptyState overview={data} layout="list" />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView onRefresh={refetch}>
      <PreferredRestaurantSection preferredRestaurants={data.preferredRestaurants} />
      <SectionHeader title={t('twins.matches')} subtitle={t('twins.matchesSubtitle')} />
      <DividedRows>
        {data.similarUsers.map((similarUser) => (
          <SimilarUserRow key={similarUser.user.id} similarUser={similarUser} />
        ))}
      </DividedRows>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  emptyContent: { justifyContent: 'center' },
});
