import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Dish } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';

/** Only an operator edits the dish table. */
const STALE_TIME_MS = 3_600_000;

export function useDishes(): UseQueryResult<Dish[]> {
  return useQuery({
    queryKey: queryKeys.dishes,
    queryFn: async ({ signal }) => (await api.get('/dishes', { signal })).dishes,
    staleTime: STALE_TIME_MS,
  });
}
