import type { BoundingBox, Region } from 'react-native-maps';
import type { MapRegion } from './types';

export function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: normalizeLngDelta(region.longitudeDelta),
  };
}

export function convertFromBoundingBox({ northEast, southWest }: BoundingBox): MapRegion {
  const lngDelta = normalizeLngDelta(northEast.longitude - southWest.longitude);
  const lng = southWest.longitude + lngDelta / 2;
  return {
    lat: (northEast.latitude + southWest.latitude) / 2,
    lng: lng > 180 ? lng - 360 : lng,
    latDelta: northEast.latitude - southWest.latitude,
    lngDelta,
  };
}

/** East minus west is negative for a region that spans the antimeridian. */
function normalizeLngDelta(lngDelta: number): number {
  return lngDelta < 0 ? lngDelta + 360 : lngDelta;
}
