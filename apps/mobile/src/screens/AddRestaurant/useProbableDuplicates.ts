import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Coordinates } from '../../platform/types';
import { api } from '../../services/api';
import type { RestaurantSummary } from '../../services/apiTypes';
import { queryKeys } from '../../services/queryKeys';

const DEBOUNCE_DELAY_MS = 300;

function createQueryOptions(name: string, pin: Coordinates | null) {
  return queryOptions({
    queryKey: [...queryKeys.duplicates, name, pin],
    queryFn: async ({ signal }) => {
      if (name === '' || pin === null) {
        return [];
      }
      const query = { name, ...pin };
      return (await api.get('/restaurant-duplicates', { query, signal })).restaurants;
    },
    staleTime: 0,
  });
}

interface ProbableDuplicates {
  duplicates: RestaurantSummary[];
  /** Checks again without the debounce. Resolves to true if one is not in `duplicates` yet. */
  hasUnseenDuplicate: () => Promise<boolean>;
}

export function useProbableDuplicates(name: string, pin: Coordinates | null): ProbableDuplicates {
  const queryClient = useQueryClient();
  const debouncedName = useDebouncedValue(name, DEBOUNCE_DELAY_MS);
  const { data: duplicates = [] } = useQuery({
    ...createQueryOptions(debouncedName, pin),
    placeholderData: keepPreviousData,
  });

  const hasUnseenDuplicate = async () => {
    const seenIds = new Set(duplicates.map(({ id }) => id));
    const latest = await queryClient.fetchQuery({ ...createQueryOptions(name, pin), retry: false });
    return latest.some(({ id }) => !seenIds.has(id));
  };

  return { duplicates, hasUnseenDuplicate };
}
