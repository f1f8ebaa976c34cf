import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useDeviceLocation, type DeviceLocation } from '../hooks/useDeviceLocation';
import { useIsOffline } from '../hooks/useIsOffline';
import type { Coordinates } from '../platform/types';
import type { Neighbourhood, RangeM } from '../services/apiTypes';
import { createStoredValue, logStorageFailure } from '../services/storage';
import { resolveOrigin, type OriginState } from '../utils/origin';
import { useAuth } from './AuthContext';

const GUEST_RANGE_M: RangeM = 800;

interface SavedLocation {
  pickedNeighbourhood: Neighbourhood | null;
  lastCoordinates: Coordinates | null;
}

const EMPTY_LOCATION: SavedLocation = { pickedNeighbourhood: null, lastCoordinates: null };
const storedLocation = createStoredValue<SavedLocation>('matjjang.location', 1);

export interface Location extends OriginState {
  permission: DeviceLocation['permission'];
  /** The latest fix since the app started, even while a neighbourhood is picked. */
  deviceCoordinates: Coordinates | null;
  pickedNeighbourhood: Neighbourhood | null;
  pickNeighbourhood(neighbourhood: Neighbourhood): void;
  /** Prompts if needed and takes a fix, without changing a picked neighbourhood. */
  locateDevice: DeviceLocation['locate'];
  /** Like `locateDevice`, but a successful fix also replaces the picked neighbourhood. */
  selectDeviceLocation: DeviceLocation['locate'];
  /** Lasts until the app exits. Starts from the account's default. */
  rangeM: RangeM;
  setRangeM(rangeM: RangeM): void;
}

const LocationContext = createContext<Location | null>(null);

export function LocationProvider({ children }: { children: ReactNode }): ReactElement {
  const { account } = useAuth();
  const isOffline = useIsOffline();
  const { permission, coordinates, hasFixFailed, locate } = useDeviceLocation();
  const [saved, setSaved] = useState<SavedLocation | null>(null);
  const [selectedRangeM, setRangeM] = useState<RangeM | null>(null);
  const defaultRangeM = account?.defaultRangeM ?? GUEST_RANGE_M;

  useEffect(() => {
    void storedLocation
      .read()
      .catch(logStorageFailure)
      .then((location) => setSaved(location ?? EMPTY_LOCATION));
  }, []);

  useEffect(() => {
    if (saved !== null) {
      const lastCoordinates = coordinates ?? saved.lastCoordinates;
      void storedLocation.write({ ...saved, lastCoordinates }).catch(logStorageFailure);
    }
  }, [saved, coordinates]);

  useEffect(() => setRangeM(null), [defaultRangeM]);

  const pickNeighbourhood = useCallback((pickedNeighbourhood: Neighbourhood | null) => {
    setSaved((previous) => ({ ...(previous ?? EMPTY_LOCATION), pickedNeighbourhood }));
  }, []);

  const selectDeviceLocation = useCallback(async () => {
    const result = await locate();
    if (result.status === 'located') {
      pickNeighbourhood(null);
    }
    return result;
  }, [locate, pickNeighbourhood]);

  const { status, origin } = useMemo<OriginState>(
    () =>
      saved === null
        ? { status: 'loading', origin: null }
        : resolveOrigin({ ...saved, permission, coordinates, hasFixFailed, isOffline }),
    [saved, permission, coordinates, hasFixFailed, isOffline],
  );

  const location: Location = {
    status,
    origin,
    permission,
    deviceCoordinates: coordinates,
    pickedNeighbourhood: saved?.pickedNeighbourhood ?? null,
    pickNeighbourhood,
    locateDevice: locate,
    selectDeviceLocation,
    rangeM: selectedRangeM ?? defaultRangeM,
    setRangeM,
  };
  return <LocationContext value={location}>{children}</LocationContext>;
}

export function useLocation(): Location {
  const location = useContext(LocationContext);
  if (location === null) {
    throw new Error('useLocation requires a DataProviders ancestor');
  }
  return location;
}
