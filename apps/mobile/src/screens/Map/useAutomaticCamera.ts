import { useEffect, useEffectEvent, useRef } from 'react';
import { useLocation } from '../../contexts/LocationContext';
import type { MapRegion } from '../../platform/types';
import { createRegion } from './mapRegion';
import type { MapPinsQuery } from './useMapPins';

/**
 * Moves the map to the origin when its source changes (but not on each new fix), and to the
 * snapshot's region when the map opens offline.
 */
export function useAutomaticCamera(query: MapPinsQuery, moveTo: (region: MapRegion) => void): void {
  const { origin } = useLocation();
  const originId =
    origin?.source === 'neighbourhood' ? origin.neighbourhood.id : origin && 'device';
  const previousOriginId = useRef(originId);
  const hasData = query.data !== undefined;
  const hasShownData = useRef(false);

  const moveToOrigin = useEffectEvent(() => {
    if (origin !== null && !query.isSnapshot) {
      moveTo(createRegion(origin));
    }
  });

  const moveToSnapshot = useEffectEvent(() => {
    if (query.isSnapshot && query.data !== undefined) {
      moveTo(query.data.region);
    }
  });

  useEffect(() => {
    if (originId !== previousOriginId.current) {
      previousOriginId.current = originId;
      moveToOrigin();
    }
  }, [originId]);

  useEffect(() => {
    if (hasData && !hasShownData.current) {
      hasShownData.current = true;
      moveToSnapshot();
    }
  }, [hasData]);
}
