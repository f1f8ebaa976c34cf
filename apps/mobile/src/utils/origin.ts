import type { Coordinates, LocationPermission } from '../platform/types';
import type { Neighbourhood } from '../services/apiTypes';

/** The point from which distances are measured. */
export type Origin =
  | (Coordinates & { source: 'device' | 'lastKnown' })
  | (Coordinates & { source: 'neighbourhood'; neighbourhood: Neighbourhood });

export interface OriginState {
  /** 'needsPermission' means never asked; 'needsNeighbourhood' means denied or no fix. */
  status: 'loading' | 'needsPermission' | 'needsNeighbourhood' | 'ready';
  /** Null unless `status` is 'ready'. */
  origin: Origin | null;
}

export interface OriginInputs {
  pickedNeighbourhood: Neighbourhood | null;
  permission: LocationPermission | null;
  coordinates: Coordinates | null;
  lastCoordinates: Coordinates | null;
  hasFixFailed: boolean;
  isOffline: boolean;
}

/** Prefers the picked neighbourhood, then the current fix, then the last stored fix. */
export function resolveOrigin(inputs: OriginInputs): OriginState {
  const { pickedNeighbourhood: neighbourhood, permission, coordinates, lastCoordinates } = inputs;
  if (neighbourhood !== null) {
    const { lat, lng } = neighbourhood;
    return { status: 'ready', origin: { source: 'neighbourhood', lat, lng, neighbourhood } };
  }
  if (permission === null) {
    return { status: 'loading', origin: null };
  }
  if (permission !== 'granted') {
    const status = permission === 'undetermined' ? 'needsPermission' : 'needsNeighbourhood';
    return { status, origin: null };
  }
  if (coordinates !== null) {
    return { status: 'ready', origin: { source: 'device', ...coordinates } };
  }
  // A fix can take long without a network, and the cached screens do not depend on it.
  if (lastCoordinates !== null && (inputs.hasFixFailed || inputs.isOffline)) {
    return { status: 'ready', origin: { source: 'lastKnown', ...lastCoordinates } };
  }
  return { status: inputs.hasFixFailed ? 'needsNeighbourhood' : 'loading', origin: null };
}

/** Returns the query parameters with which GET /home and GET /restaurants name `origin`. */
export function getOriginParameters(origin: Origin): Coordinates | { neighbourhood: string } {
  return origin.source === 'neighbourhood'
    ? { neighbourhood: origin.neighbourhood.id }
    : { lat: origin.lat, lng: origin.lng };
}
