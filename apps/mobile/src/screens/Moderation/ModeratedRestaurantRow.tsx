import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RestaurantSummary } from '../../services/apiTypes';
import { joinMetadata } from '../../utils/joinMetadata';

/** A restaurant with what tells it from its duplicate. It opens the restaurant's detail. */
export function ModeratedRestaurantRow({
  restaurant,
}: {
  restaurant: RestaurantSummary;
}): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useRootNavigation();
  const localizeName = useLocalizedName();
  const { formatCategory } = useFormatters();
  const facts = joinMetadata(
    restaurant.isClosed ? t('merge.closed') : formatCategory(restaurant.category),
    t('common:units.rankers', { count: restaurant.rankerCount }),
  );

  return (
    <RankRow
      leading={<RestaurantArtwork category={restaurant.category} photoUrl={restaurant.photoUrl} />}
      title={restaurant.name}
      subtitle={`${facts}\n${restaurant.address || localizeName(restaurant.neighbourhood.name)}`}
      onPress={() => navigation.navigate('RestaurantDetail', { restaurantId: restaurant.id })}
    />
  );
}
