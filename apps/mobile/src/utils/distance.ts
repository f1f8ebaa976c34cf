const EARTH_RADIUS_METERS = 6_371_000;
const WALKING_METERS_PER_MINUTE = 80;

interface Coordinates {
  lat: number;
  lng: number;
}

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Great-circle distance by the haversine formula. */
export function computeDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds up, with a minimum of 1. */
export function computeWalkingMinutes(distanceMeters: number): number {
  return Math.max(1, Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE));
}

/** Formats as "800 m", "1.5 km" or "12 km". The unit symbols are the same in both languages. */
export function formatDistance(distanceMeters: number): string {
  const meters = Math.round(distanceMeters);
  if (meters < 1000) {
    return `${meters} m`;
  }
  return `${meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000)} km`;
}
