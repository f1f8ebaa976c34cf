import { Platform } from 'react-native';

/** iOS uses Apple Maps, which needs no key. Google Maps on Android crashes without one. */
export function isMapAvailable(googleMapsApiKey: string | undefined): boolean {
  return Platform.OS === 'ios' || Boolean(googleMapsApiKey);
}
