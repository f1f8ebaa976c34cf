import { randomInt } from 'node:crypto';
import type { Coordinates } from '../../src/platform/types';

/** The centre of a neighbourhood that the development server seeds. */
export const EULJIRO: Coordinates = { lat: 37.5663, lng: 126.991 };

const METERS_PER_DEGREE = 111_195;

/**
 * Returns a random node of a 0.1° grid, far from the seed data. Nodes are at least 8 km apart,
 * which exceeds the widest search range, and there are 1.6 million of them.
 */
export function createRemoteCoordinates(): Coordinates {
  return { lat: randomInt(-400, 200) / 10, lng: randomInt(-1700, 1000) / 10 };
}

export function offsetCoordinates(origin: Coordinates, northM: number, eastM = 0): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}
