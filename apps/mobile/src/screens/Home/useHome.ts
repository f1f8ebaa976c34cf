import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useLocation } from '../../contexts/LocationContext';
import { useSnapshotQuery, type SnapshotQuery } from '../../hooks/useSnapshotQuery';
import { api } from '../../services/api';
import type { Home, TimeBand, WeatherCondition } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';
import { getOriginParameters } from '../../utils/origin';

const REFRESH_INTERVAL_MS = 120_000;

export interface Overrides {
  weatherCondition?: WeatherCondition;
  timeBand?: TimeBand;
}

interface HomeQuery extends Pick<SnapshotQuery<Home>, 'data' | 'error' | 'isFetching'> {
  /** True while `data` was fetched with other parameters and its replacement is loading. */
  isOutdated: boolean;
  isSnapshot: boolean;
  overrides: Overrides;
  updateOverrides: (changes: Overrides) => void;
  /** Takes a new fix if the origin is the device, and refetches. */
  refresh: () => Promise<void>;
}

export function useHome(): HomeQuery {
  const { origin, rangeM, permission, locateDevice } = useLocation();
  const isScreenFocused = useIsFocused();
  const [overrideState, setOverrideState] = useState<{ values: Overrides; expiresAt: number }>();
  const overrides = overrideState?.values ?? {};

  const parameters = { ...(origin && getOriginParameters(origin)), range: rangeM, ...overrides };
  const query = useSnapshotQuery<Home>({
    snapshotName: 'home',
    queryKey: [...queryKeys.home, parameters],
    queryFn: ({ signal }) =>
      api.get('/home', {
        query: { ...parameters, utcOffsetMinutes: -new Date().getTimezoneOffset() },
        signal,
      }),
    enabled: origin !== null,
    shouldShowSnapshotWhileLoading: true,
    refetchInterval: isScreenFocused ? REFRESH_INTERVAL_MS : undefined,
  });
  const { data, isSnapshot, isFetching, refetch } = query;
  const situation = isSnapshot ? undefined : data?.situation;

  // Both effects use the server's times, since the phone's clock may differ.
  useEffect(() => {
    if (situation) {
      const delayMs = Date.parse(situation.expiresAt) - Date.parse(situation.time);
      const timer = setTimeout(() => void refetch(), delayMs);
      return () => clearTimeout(timer);
    }
  }, [situation, refetch]);

  useEffect(() => {
    if (situation && overrideState && Date.parse(situation.time) >= overrideState.expiresAt) {
      setOverrideState(undefined);
    }
  }, [situation, overrideState]);

  // With the permission granted, locateDevice does not prompt. A new position changes queryKey.
  const isFollowingDevice = permission === 'granted' && origin?.source !== 'neighbourhood';
  useEffect(() => {
    if (isFollowingDevice && isScreenFocused) {
      const timer = setInterval(() => {
        if (focusManager.isFocused()) {
          void locateDevice();
        }
      }, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isFollowingDevice, isScreenFocused, locateDevice]);

  const updateOverrides = (changes: Overrides) => {
    if (data) {
      const expiresAt = Date.parse(data.situation.expiresAt);
      setOverrideState({ values: { ...overrides, ...changes }, expiresAt });
    }
  };

  const refresh = async () => {
    if (isFollowingDevice) {
      void locateDevice();
    }
    if (origin) {
      await refetch();
    }
  };

  return {
    data,
    error: query.error,
    isFetching,
    isOutdated: query.isPlaceholderData,
    isSnapshot,
    overrides,
    updateOverrides,
    refresh,
  };
}
