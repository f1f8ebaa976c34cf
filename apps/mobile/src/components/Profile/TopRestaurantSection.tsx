import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../../contexts/AuthContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Profile } from '../../services/apiTypes';
import { illustrations } from '../../theme/artwork';
import { joinMetadata } from '../../utils/joinMetadata';
import { Card } from '../Card';
import { DividedRows } from '../DividedRows';
import { EmptyState } from '../EmptyState';
import { RankRow } from '../RankRow';
import { RestaurantArtwork } from '../RestaurantArtwork';
import { SectionHeader } from '../SectionHeader';

export function TopRestaurantSection({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['social', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const navigation = useRootNavigation();
  const { user, topRestaurants, rankedCount } = profile;
  const isOwnProfile = useAuth().account?.id === user.id;

  const rankingAction = {
    label: t('common:actions.seeAll'),
    'aria-label': t('profile.seeRanking'),
    onPress: () => navigation.popTo('Tabs', { screen: 'MyRanking' }),
  };

  return (
    <>
      <SectionHeader
        title={t('profile.top')}
        action={isOwnProfile && rankedCount > 0 ? rankingAction : undefined}
      />
      {topRestaurants.length === 0 && (
        <Card padding="rows">
          <EmptyState
            layout="compact"
            artwork={illustrations.ranking}
            title={t('profile.emptyTitle')}
            message={
              isOwnProfile
                ? t('profile.ownEmptyMessage')
                : t('profile.emptyMessage', { nickname: user.nickname })
            }
          />
        </Card>
      )}
      <DividedRows>
        {topRestaurants.map(({ restaurant, position }) => (
          <RankRow
            key={restaurant.id}
            rank={position}
            leading={
              <RestaurantArtwork category={restaurant.category} photoUrl={restaurant.photoUrl} />
            }
            title={restaurant.name}
            subtitle={joinMetadata(
              formatCategory(restaurant.category),
              localizeName(restaurant.neighbourhood.name),
            )}
            onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
          />
        ))}
      </DividedRows>
    </>
  );
}
