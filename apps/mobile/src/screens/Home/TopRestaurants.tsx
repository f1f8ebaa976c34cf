import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CommunityRankRow } from '../../components/CommunityRankRow';
import { DividedRows } from '../../components/DividedRows';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useLocation } from '../../contexts/LocationContext';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Home } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';

export function TopRestaurants({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  const localizeName = useLocalizedName();
  const { requireSignIn } = useAuth();
  const { pickedNeighbourhood: picked } = useLocation();
  const isFromCentre = picked?.lat === home.origin.lat && picked.lng === home.origin.lng;
  const isEmpty = home.topRestaurants.length === 0;
  const isBelowPersonal = isEmpty && home.personalRecommendations.length > 0;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Browse'),
  };

  return (
    <View role="region" aria-label={t('top.title')}>
      <SectionHeader
        title={t('top.title')}
        subtitle={
          isFromCentre && !isEmpty
            ? t('top.fromCentre', { name: localizeName(picked.name) })
            : undefined
        }
        action={isEmpty ? undefined : seeAllAction}
        style={!isBelowPersonal && styles.header}
      />
      {isEmpty ? (
        <Card>
          <EmptyState
            layout="compact"
            artwork={illustrations.ranking}
            title={t(isBelowPersonal ? 'top.waitingTitle' : 'top.emptyTitle')}
            message={t(isBelowPersonal ? 'top.waitingMessage' : 'top.emptyMessage')}
            action={{ label: t('top.rank'), onPress: () => navigation.navigate('Search') }}
            secondaryAction={{
              label: t('top.import'),
              onPress: () => requireSignIn(() => navigation.navigate('ImportSource')),
            }}
          />
        </Card>
      ) : (
        <Card padding="rows">
          <DividedRows>
            {home.topRestaurants.map((restaurant, index) => (
              <CommunityRankRow
                key={restaurant.id}
                rank={index + 1}
                restaurant={restaurant}
                origin={home.origin}
              />
            ))}
          </DividedRows>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 2 },
});
