import { useTranslation } from 'react-i18next';

import type { RestaurantSummary } from '../services/apiTypes';
import { joinMetadata } from '../utils/joinMetadata';
import { useFormatters } from './useFormatters';
import { useLocalizedName } from './useLocalizedName';

/** Returns a function that describes a restaurant in a personal list: "Noodles · Euljiro". */
export function useRestaurantSubtitle(): (restaurant: RestaurantSummary) => string {
  const { t } = useTranslation('ranking');
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  return ({ category, neighbourhood, isClosed }) =>
    joinMetadata(
      formatCategory(category),
      localizeName(neighbourhood.name),
      isClosed ? t('closed') : undefined,
    );
}
