import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useLocalizedName } from '../hooks/useLocalizedName';
import type { ImportItem, RestaurantSummary } from '../services/apiTypes';
import { formatItemDistance } from '../utils/importItem';
import { joinMetadata } from '../utils/joinMetadata';
import { RankRow } from './RankRow';
import { RestaurantArtwork } from './RestaurantArtwork';

interface ImportSuggestionRowProps {
  item: ImportItem;
  restaurant: RestaurantSummary;
  onPress: () => void;
}

/** A restaurant that `item` may be, with the address that tells a chain's outlets apart. */
export function ImportSuggestionRow({
  item,
  restaurant,
  onPress,
}: ImportSuggestionRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  return (
    <RankRow
      leading={<RestaurantArtwork category={restaurant.category} size={44} />}
      title={restaurant.name}
      subtitle={joinMetadata(
        formatCategory(restaurant.category),
        restaurant.address || localizeName(restaurant.neighbourhood.name),
      )}
      metric={t('item.thisOne')}
      metricCaption={formatItemDistance(item, restaurant)}
      onPress={onPress}
    />
  );
}
