import { useTranslation } from 'react-i18next';

import type { Badge } from '../services/apiTypes';
import { useFormatters } from './useFormatters';
import { useLocalizedName } from './useLocalizedName';

/** Returns a function that names a badge: "Euljiro master", or "Neighbourhood master" if unscoped. */
export function useBadgeTitle(): (badge: Badge) => string {
  const { t } = useTranslation('ranking');
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  return ({ type, neighbourhood, category }) => {
    if (neighbourhood) {
      return t('badge.neighbourhoodTitle', { name: localizeName(neighbourhood.name) });
    }
    if (category) {
      return t('badge.categoryTitle', { name: formatCategory(category) });
    }
    return t(`badge.types.${type}`);
  };
}
