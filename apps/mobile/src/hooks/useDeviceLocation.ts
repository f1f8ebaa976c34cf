import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import type { Coordinates, LocationPermission, PositionOptions } from '../platform/types';

export type LocateResult =
  | { status: 'located'; coordinates: Coordinates }
  /** 'blocked' can be changed only in the system settings. 'unavailable' means no fix. */
  | { status: 'denied' | 'blocked' | 'unavailable' };

export interface DeviceLocation {
  /** Null until the system has been queried. */
  permission: LocationPermission | null;
  coordinates: Coordinates | null;
  hasFixFailed: boolean;
  /** Prompts for the permission if needed, then takes a fix. Never rejects. */
  locate(): Promise<LocateResult>;
}

/** Rounds to about 11 m, so that GPS jitter seldom changes a query key. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

/** Reads the position on start and on each return to the foreground, without prompting. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = usePlatformServices();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);
  const [hasFixFailed, setHasFixFailed] = useState(false);

  const updatePosition = useCallback(
    async ({ canPrompt }: PositionOptions): Promise<LocateResult> => {
      const permissionResult = canPrompt ? location.requestPermission() : location.getPermission();
      const nextPermission = await permissionResult.catch(() => 'denied' as const);
      setPermission(nextPermission);
      if (nextPermission !== 'granted') {
        setCoordinates(null);
        return { status: nextPermission === 'blocked' ? 'blocked' : 'denied' };
      }
      try {
        const position = await location.getCurrentPosition({ canPrompt });
        setCoordinates(roundCoordinates(position));
        setHasFixFailed(false);
        return { status: 'located', coordinates: position };
      } catch {
        setHasFixFailed(true);
        return { status: 'unavailable' };
      }
    },
    [location],
  );

  useEffect(() => {
    void updatePosition({ canPrompt: false });
    return focusManager.subscribe((isFocused) => {
      if (isFocused) {
        void updatePosition({ canPrompt: false });
      }
    });
  }, [updatePosition]);

  const locate = useCallback(() => updatePosition({ canPrompt: true }), [updatePosition]);

  return { permission, coordinates, hasFixFailed, locate };
}
