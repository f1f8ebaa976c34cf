import { useTranslation } from 'react-i18next';

import { useLocation } from '../contexts/LocationContext';
import type { Coordinates } from '../platform/types';
import { computeDistanceMeters, computeWalkingMinutes, formatDistance } from '../utils/distance';

const MAX_WALKING_DISTANCE_M = 3_000;

type FormatProximity = (
  destination: Coordinates,
  unit: 'minutes' | 'walkingMinutes',
) => string | undefined;

/** Formats a walking time, or a distance when too far to walk. Undefined without an origin. */
export function useProximityLabel(): FormatProximity {
  const { t } = useTranslation();
  const { origin } = useLocation();

  return (destination, unit) => {
    if (origin === null) {
      return undefined;
    }
    const distanceM = computeDistanceMeters(origin, destination);
    return distanceM > MAX_WALKING_DISTANCE_M
      ? formatDistance(distanceM)
      : t(`units.${unit}`, { count: computeWalkingMinutes(distanceM) });
  };
}
