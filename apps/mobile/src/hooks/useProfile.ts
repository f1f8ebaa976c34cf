import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Profile } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';

/** A stale profile is fetched again when its screen regains focus. */
export function useProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: [...queryKeys.profile, userId],
    queryFn: ({ signal }) => api.get('/users/{id}', { path: { id: userId }, signal }),
    enabled: useIsFocused(),
  });
}
