import type { Coordinates, MapRegion } from '../../platform/types';

/** West, south, east, north. */
export type BoundingBox = [number, number, number, number];

/** The width in points of the whole world at zoom 0. */
export const TILE_SIZE = 256;

/** About 1 km across. */
const WALKING_SPAN_DEGREES = 0.011;

/** Central Seoul, shown until there is an origin. */
export const DEFAULT_REGION: MapRegion = { lat: 37.55, lng: 126.98, latDelta: 0.16, lngDelta: 0.2 };

export function createRegion(
  { lat, lng }: Coordinates,
  spanDegrees = WALKING_SPAN_DEGREES,
): MapRegion {
  return { lat, lng, latDelta: spanDegrees, lngDelta: spanDegrees };
}

export function computeZoom(region: MapRegion, mapWidth: number): number {
  return Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta)));
}

export function createRegionAtZoom(centre: Coordinates, zoom: number, mapWidth: number): MapRegion {
  return createRegion(centre, (360 * mapWidth) / (TILE_SIZE * 2 ** zoom));
}

/** Extends a range outwards to a power-of-two grid, and clamps it to [-limit, limit]. */
function snapRange(centre: number, span: number, limit: number): [number, number] {
  const step = 2 ** Math.floor(Math.log2(span / 4));
  return [
    Math.max(-limit, Math.floor((centre - span / 2) / step) * step),
    Math.min(limit, Math.ceil((centre + span / 2) / step) * step),
  ];
}

/** Returns a box that contains `region`. A small pan yields the same box, and so no request. */
export function computeBoundingBox(region: MapRegion): BoundingBox {
  const [west, east] = snapRange(region.lng, region.lngDelta, 180);
  const [south, north] = snapRange(region.lat, region.latDelta, 90);
  return [west, south, east, north];
}

export function isInRegion({ lat, lng }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(lng - region.lng) <= region.lngDelta / 2
  );
}
