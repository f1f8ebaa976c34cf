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
import { TwinRow } from '../../components/TwinRow';
import { TwinsEmptyState } from '../../components/TwinsEmptyState';
import { useAuth } from '../../contexts/AuthContext';
import { useTwins } from '../../hooks/useTwins';
import { LovedRestaurantSection } from './LovedRestaurantSection';
import { TwinsSkeleton } from './TwinsSkeleton';

export function TwinsScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { isSignedIn } = useAuth();

  return (
    <Screen header={<StackHeader title={t('twins.title')} />}>
      {isSignedIn ? <TwinList /> : <GuestState feature="profile" />}
    </Screen>
  );
}

function TwinList() {
  const { t } = useTranslation('social');
  const { data, error, isFetching, refetch } = useTwins();

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
    ) : (
      <TwinsSkeleton />
    );
  }

  if (data.twins.length === 0) {
    return (
      <ScreenScrollView onRefresh={refetch} contentContainerStyle={styles.emptyContent}>
        <TwinsEmptyState twins={data} layout="list" />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView onRefresh={refetch}>
      <LovedRestaurantSection lovedRestaurants={data.lovedRestaurants} />
      <SectionHeader title={t('twins.matches')} subtitle={t('twins.matchesSubtitle')} />
      <DividedRows>
        {data.twins.map((twin) => (
          <TwinRow key={twin.user.id} twin={twin} />
        ))}
      </DividedRows>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  emptyContent: { justifyContent: 'center' },
});
