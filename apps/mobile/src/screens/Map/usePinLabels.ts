import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { MapPin } from '../../services/apiTypes';
import { joinMetadata } from '../../utils/joinMetadata';

interface PinLabels {
  /** Such as "Noodles · #1 in Euljiro". */
  formatSubtitle(pin: MapPin): string;
  formatRankerCount(pin: MapPin): string;
}

export function usePinLabels(): PinLabels {
  const { t } = useTranslation();
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();

  return {
    formatSubtitle: ({ category, neighbourhood, neighbourhoodRank }) =>
      joinMetadata(
        formatCategory(category),
        t('units.rankIn', { rank: neighbourhoodRank, scope: localizeName(neighbourhood.name) }),
      ),
    formatRankerCount: (pin) => t('units.rankers', { count: pin.rankerCount }),
  };
}
