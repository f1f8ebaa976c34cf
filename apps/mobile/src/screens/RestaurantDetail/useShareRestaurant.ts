import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useShareText } from '../../hooks/useShareText';
import type { RestaurantSummary } from '../../services/apiTypes';
import { joinMetadata } from '../../utils/joinMetadata';

/** Returns a function that shares a restaurant as text that is useful without the app. */
export function useShareRestaurant(): (restaurant: RestaurantSummary) => void {
  const { t } = useTranslation('restaurant');
  const shareText = useShareText();
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  return ({ name, category, neighbourhood, neighbourhoodRank: rank, address }) => {
    const scope = localizeName(neighbourhood.name);
    const standing = rank ? t('detail.sharedRank', { rank, scope }) : scope;
    const lines = [name, joinMetadata(formatCategory(category), standing), address];
    shareText(lines.filter(Boolean).join('\n'));
  };
}
