import { useMemo } from 'react';
import { useSnapshotQuery, type SnapshotQuery } from '../../hooks/useSnapshotQuery';
import type { MapRegion } from '../../platform/types';
import { api } from '../../services/api';
import type { Category, MapPin } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';
import { computeBoundingBox, DEFAULT_REGION } from './mapRegion';

interface MapData {
  /** Stored with the pins, so that an offline start can show where they are. */
  region: MapRegion;
  pins: MapPin[];
}

export interface MapPinsQuery extends SnapshotQuery<MapData> {
  /** The pins of `data` that match the category, best first. */
  pins: MapPin[];
}

/** Fetches nothing while `region` is null. */
export function useMapPins(region: MapRegion | null, category: Category | undefined): MapPinsQuery {
  const queryRegion = region ?? DEFAULT_REGION;
  const bbox = computeBoundingBox(queryRegion);
  const query = useSnapshotQuery<MapData>({
    snapshotName: 'map',
    queryKey: [...queryKeys.map, { bbox, category }],
    async queryFn({ signal }) {
      const { pins } = await api.get('/map', { query: { bbox, category }, signal });
      return { region: queryRegion, pins };
    },
    enabled: region !== null,
    shouldSaveSnapshot: category === undefined,
  });

  // The snapshot and the previous result may hold other categories.
  const allPins = query.data?.pins;
  const pins = useMemo(
    () => (allPins ?? []).filter((pin) => category === undefined || pin.category === category),
    [allPins, category],
  );
  return { ...query, pins };
}
