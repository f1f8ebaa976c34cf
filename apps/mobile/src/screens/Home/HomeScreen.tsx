import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { NeighbourhoodList } from '../../components/NeighbourhoodList/NeighbourhoodList';
import { RefreshNotice } from '../../components/RefreshNotice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useLocation } from '../../contexts/LocationContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { buildCommunityCard } from './cardContent';
import { HomeHeader } from './HomeHeader';
import { HomeSections } from './HomeSections';
import { HomeSkeleton } from './HomeSkeleton';
import { LocationRequest } from './LocationRequest';
import { SituationChips } from './SituationChips';
import { useHome } from './useHome';
import { useHomeSharing } from './useHomeSharing';
import { useRecommendationPages } from './useRecommendationPages';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { status, rangeM } = useLocation();
  const isOffline = useIsOffline();
  const query = useHome();
  const { data: home, error, refresh } = query;
  const { recommendations, showNextPage } = useRecommendationPages(home);
  const { shareHome } = useHomeSharing();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  // Offline, a new origin could load nothing, so the last Home takes precedence over asking for one.
  const canAskForOrigin = !(isOffline && home);
  if (status === 'needsPermission' && canAskForOrigin) {
    return (
      <Screen header={<HomeHeader title={t('location.deniedTitle')} />}>
        <LocationRequest />
      </Screen>
    );
  }
  if (status === 'needsNeighbourhood' && canAskForOrigin) {
    return (
      <Screen header={<HomeHeader title={t('location.deniedTitle')} />}>
        <NeighbourhoodList introduction={t('location.deniedMessage')} />
      </Screen>
    );
  }
  if (!home) {
    return (
      <Screen header={<HomeHeader />}>
        {error ? (
          <ErrorState error={error} onRetry={refresh} isRetrying={query.isFetching} />
        ) : (
          <HomeSkeleton />
        )}
      </Screen>
    );
  }

  const cards = recommendations.map((entry) => buildCommunityCard(entry, home.situation, t));
  const canShare = home.topRestaurants.length > 0;
  const isSnapshotStuck = query.isSnapshot && (error !== null || isOffline);
  return (
    <Screen
      header={
        <HomeHeader home={home} onShare={canShare ? () => shareHome(home, cards) : undefined} />
      }
    >
      <ScreenScrollView ref={scrollViewRef} hasGutter={false} onRefresh={refresh}>
        <SituationChips
          rangeM={isSnapshotStuck ? home.rangeM : rangeM}
          situation={home.situation}
          overrides={isSnapshotStuck ? {} : query.overrides}
          onChangeOverrides={query.updateOverrides}
        />
        {error && !isOffline && (
          <RefreshNotice
            message={t('refreshFailed')}
            isRetrying={query.isFetching}
            onRetry={refresh}
          />
        )}
        <HomeSections
          home={home}
          cards={cards}
          isOutdated={query.isOutdated}
          onShowOthers={showNextPage}
        />
      </ScreenScrollView>
    </Screen>
  );
}
