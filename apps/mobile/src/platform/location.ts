import { Linking } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { getLocationPermission, requestLocationPermission } from './locationPermission';
import type { Coordinates, LocationService, PositionOptions } from './types';

/** Both default to infinity in the library: no timeout, and a cached fix of any age. */
const POSITION_TIMEOUT_MS = 10_000;
const POSITION_MAXIMUM_AGE_MS = 60_000;

function getCurrentPosition({ canPrompt }: PositionOptions): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => reject(new Error(`get position: code ${error.code}: ${error.message}`)),
      {
        accuracy: { android: 'high', ios: 'hundredMeters' },
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: POSITION_MAXIMUM_AGE_MS,
        showLocationDialog: canPrompt,
        // Uses the available providers when Android's accuracy dialog is declined or not shown.
        forceRequestLocation: true,
      },
    );
  });
}

export const locationService: LocationService = {
  getPermission: getLocationPermission,
  requestPermission: requestLocationPermission,
  getCurrentPosition,
  openSettings: () => Linking.openSettings(),
};
