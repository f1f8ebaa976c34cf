import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useLocalizedName } from '../hooks/useLocalizedName';
import { useRootNavigation } from '../navigation/useRootNavigation';
import type { Coordinates } from '../platform/types';
import type { RestaurantSummary } from '../services/apiTypes';
import { computeDistanceMeters } from '../utils/distance';
import { joinMetadata } from '../utils/joinMetadata';
import { wrapMetadata } from '../utils/wrapMetadata';
import { RankRow } from './RankRow';
import { RestaurantArtwork } from './RestaurantArtwork';

interface CommunityRankRowProps {
  rank: number;
  restaurant: RestaurantSummary;
  origin: Coordinates;
}

/** A row of the ranking in range, which opens the restaurant. */
export function CommunityRankRow({
  rank,
  restaurant,
  origin,
}: CommunityRankRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatCategory, formatWalkingTime } = useFormatters();
  const localizeName = useLocalizedName();
  const { category, neighbourhoodRank } = restaurant;
  const scope = localizeName(restaurant.neighbourhood.name);
  const standing = neighbourhoodRank
    ? t('units.rankIn', { rank: neighbourhoodRank, scope })
    : scope;

  return (
    <RankRow
      rank={rank}
      leading={<RestaurantArtwork category={category} photoUrl={restaurant.photoUrl} />}
      title={restaurant.name}
      subtitle={wrapMetadata(joinMetadata(formatCategory(category), standing))}
      metric={formatWalkingTime(computeDistanceMeters(origin, restaurant))}
      metricCaption={t('units.rankers', { count: restaurant.rankerCount })}
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
    />
  );
}
