import { useTranslation } from 'react-i18next';
import { useLocation } from '../../contexts/LocationContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import type { MapPin } from '../../services/apiTypes';
import { computeDistanceMeters, computeWalkingMinutes, formatDistance } from '../../utils/distance';
import { joinMetadata } from '../../utils/joinMetadata';

const MAX_WALKING_DISTANCE_M = 3_000;

interface PinLabels {
  /** Such as "Noodles · #1 in Euljiro". */
  formatSubtitle(pin: MapPin): string;
  /** A walking time, or a distance when too far to walk. Undefined without an origin. */
  formatProximity(pin: MapPin, unit: 'minutes' | 'walkingMinutes'): string | undefined;
  formatRankerCount(pin: MapPin): string;
}

export function usePinLabels(): PinLabels {
  const { t } = useTranslation();
  const { formatCategory } = useFormatters();
  const localizeName = useLocalizedName();
  const { origin } = useLocation();

  return {
    formatSubtitle: ({ category, neighbourhood, neighbourhoodRank }) =>
      joinMetadata(
        formatCategory(category),
        t('units.rankIn', { rank: neighbourhoodRank, scope: localizeName(neighbourhood.name) }),
      ),
    formatProximity(pin, unit) {
      if (origin === null) {
        return undefined;
      }
      const distanceM = computeDistanceMeters(origin, pin);
      return distanceM > MAX_WALKING_DISTANCE_M
        ? formatDistance(distanceM)
        : t(`units.${unit}`, { count: computeWalkingMinutes(distanceM) });
    },
    formatRankerCount: (pin) => t('units.rankers', { count: pin.rankerCount }),
  };
}
