import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../platform/types';
import { api } from '../services/api';
import type { SearchResult } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { MAX_RESTAURANT_NAME_LENGTH } from '../utils/restaurantLimits';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

export interface RestaurantSearch {
  /** While isSearching, these belong to the previous text. Undefined for blank text. */
  results: SearchResult[] | undefined;
  /** The text that results belong to. */
  resultsQuery: string;
  isSearching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Searches names and dishes as text is typed. Results near center come first. */
export function useRestaurantSearch(text: string, center?: Coordinates | null): RestaurantSearch {
  const query = text.trim().slice(0, MAX_RESTAURANT_NAME_LENGTH);
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const parameters = { q: debouncedQuery, lat: center?.lat, lng: center?.lng };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...queryKeys.search, parameters],
    queryFn: async ({ signal }) => {
      const { results } = await api.get('/search', { query: parameters, signal });
      return { results, query: debouncedQuery };
    },
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });

  return {
    results: query && debouncedQuery ? data?.results : undefined,
    resultsQuery: data?.query ?? query,
    isSearching: query !== '' && (query !== debouncedQuery || isFetching),
    error,
    refetch,
  };
}
