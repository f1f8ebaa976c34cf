import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { queryKeys } from '../services/queryKeys';

const QUERY_KEYS_BY_ROUTE: Partial<Record<string, QueryKey>> = {
  Home: [...queryKeys.snapshot, 'home'],
  Map: [...queryKeys.snapshot, 'map'],
  MyRanking: queryKeys.visits,
};

const subscribeToRoute = (onChange: () => void) => navigationRef.addListener('state', onChange);

/** Before the navigator is ready, the route is the initial one. */
const getRouteName = () =>
  (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name) || 'Home';

/** When the focused screen's persisted data was fetched, in epoch milliseconds, if it has any. */
export function useCachedDataTime(): number | null {
  const queryClient = useQueryClient();
  const queryKey = QUERY_KEYS_BY_ROUTE[useSyncExternalStore(subscribeToRoute, getRouteName)];
  return (queryKey && queryClient.getQueryState(queryKey)?.dataUpdatedAt) || null;
}
