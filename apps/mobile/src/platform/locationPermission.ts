import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission } from './types';

/** Android reveals a denial only in the result of a request, so that result is stored. */
const ANDROID_DENIAL_STORAGE_KEY = 'matjjang.locationDenial';

/** Android 12 and later need both in one request, and let the user grant only the coarse one. */
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

function combineStatuses(statuses: PermissionStatus[]): 'granted' | 'denied' | 'blocked' {
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // In react-native-permissions, DENIED means that the permission can still be requested.
  return statuses.includes(RESULTS.DENIED) ? 'denied' : 'blocked';
}

export async function getLocationPermission(): Promise<LocationPermission> {
  const permission = combineStatuses(Object.values(await checkMultiple(LOCATION_PERMISSIONS)));
  if (permission === 'granted') {
    await AsyncStorage.removeItem(ANDROID_DENIAL_STORAGE_KEY);
  }
  if (permission !== 'denied') {
    return permission;
  }

  const storedDenial = await AsyncStorage.getItem(ANDROID_DENIAL_STORAGE_KEY);
  return storedDenial === 'denied' || storedDenial === 'blocked' ? storedDenial : 'undetermined';
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  const permission = combineStatuses(Object.values(await requestMultiple(LOCATION_PERMISSIONS)));
  if (permission === 'granted') {
    await AsyncStorage.removeItem(ANDROID_DENIAL_STORAGE_KEY);
  } else if (Platform.OS === 'android') {
    await AsyncStorage.setItem(ANDROID_DENIAL_STORAGE_KEY, permission);
  }
  return permission;
}
