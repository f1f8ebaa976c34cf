import Supercluster from 'supercluster';
import type { Coordinates } from '../../platform/types';
import type { MapPin } from '../../services/apiTypes';
import { TILE_SIZE, type BoundingBox } from './mapRegion';

const CLUSTER_RADIUS_POINTS = 52;
/** Above any zoom of the map, so that pins in one building remain a cluster and never overlap. */
const MAX_CLUSTER_ZOOM = 22;

export type ClusterIndex = Supercluster<{ pin: MapPin }>;

export interface PinCluster {
  id: number;
  coordinates: Coordinates;
  pinCount: number;
}

export function createClusterIndex(pins: readonly MapPin[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );
}

/** Splits the pins inside `boundingBox` into clusters and single pins. */
export function queryClusterIndex(
  index: ClusterIndex,
  boundingBox: BoundingBox,
  zoom: number,
): { clusters: PinCluster[]; pins: MapPin[] } {
  const clusters: PinCluster[] = [];
  const pins: MapPin[] = [];
  for (const { geometry, properties } of index.getClusters(boundingBox, zoom)) {
    if ('cluster_id' in properties) {
      const [lng, lat] = geometry.coordinates;
      clusters.push({
        id: properties.cluster_id,
        coordinates: { lat, lng },
        pinCount: properties.point_count,
      });
    } else {
      pins.push(properties.pin);
    }
  }
  return { clusters, pins };
}

export function listClusterPins(index: ClusterIndex, cluster: PinCluster): MapPin[] {
  return index
    .getLeaves(cluster.id, Infinity)
    .map(({ properties }) => properties.pin)
    .sort((first, second) => first.neighbourhoodRank - second.neighbourhoodRank);
}
