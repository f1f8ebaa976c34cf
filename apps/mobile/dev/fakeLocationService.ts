import type { Coordinates, LocationPermission, LocationService } from '../src/platform/types';
import { showSystemNotice } from './showSystemNotice';

/** `maximumAge` is the same as on the phone. An emulated position is otherwise reported only once. */
const POSITION_OPTIONS: PositionOptions = { timeout: 10_000, maximumAge: 60_000 };

const PERMISSION_BY_BROWSER_STATE: Record<PermissionState, LocationPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_BY_BROWSER_STATE[state];
}

function requestPermission(): Promise<LocationPermission> {
  // A browser prompts only as part of a position request.
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      POSITION_OPTIONS,
    );
  });
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => reject(new Error(`get position: code ${error.code}: ${error.message}`)),
      POSITION_OPTIONS,
    );
  });
}

async function openSettings(): Promise<void> {
  showSystemNotice('System settings', "Allow location in the browser's site settings.");
}

export const fakeLocationService: LocationService = {
  getPermission,
  requestPermission,
  getCurrentPosition,
  openSettings,
};
