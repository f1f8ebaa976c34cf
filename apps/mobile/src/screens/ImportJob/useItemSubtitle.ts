import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { ImportItem, ImportSource, RestaurantSummary } from '../../services/apiTypes';
import { formatItemDistance, getItemPosition } from '../../utils/importItem';
import { joinMetadata } from '../../utils/joinMetadata';

/** `restaurant` is the item's match, or else its first suggestion. */
export function useItemSubtitle(
  item: ImportItem,
  source: ImportSource,
  restaurant: RestaurantSummary | undefined,
): string {
  const { t } = useTranslation(['imports', 'common']);
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const exclusion =
    item.exclusionReason &&
    t(`item.exclusions.${item.exclusionReason}`, { provider: t(`providers.${source}`) });

  if (!restaurant) {
    const details = joinMetadata(item.category && formatCategory(item.category), item.address);
    return getItemPosition(item)
      ? (exclusion ?? (details || t('item.isNew')))
      : joinMetadata(exclusion ?? t('item.noPosition'), item.address);
  }

  const { name, neighbourhoodRank } = restaurant;
  const distance = formatItemDistance(item, restaurant);
  const neighbourhood = localizeName(restaurant.neighbourhood.name);

  if (item.suggestionIds.length > 1) {
    return joinMetadata(exclusion, t('item.suggestions', { count: item.suggestionIds.length }));
  }
  if (!item.matchId) {
    return joinMetadata(
      exclusion,
      distance
        ? t('item.suggestionAt', { name, distance })
        : t('item.suggestionIn', { name, neighbourhood }),
    );
  }
  if (name !== item.name) {
    return joinMetadata(exclusion, t('item.sameAs', { name }), distance);
  }
  return (
    exclusion ??
    joinMetadata(
      formatCategory(restaurant.category),
      neighbourhoodRank
        ? t('common:units.rankIn', { rank: neighbourhoodRank, scope: neighbourhood })
        : neighbourhood,
    )
  );
}
