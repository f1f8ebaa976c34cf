import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Neighbourhood } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { filterNeighbourhoods } from '../utils/neighbourhoods';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

interface NeighbourhoodSearch {
  neighbourhoods: Neighbourhood[] | undefined;
  /** True while the server may still add results. */
  isSearching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

async function fetchNeighbourhoods(signal: AbortSignal, q?: string): Promise<Neighbourhood[]> {
  return (await api.get('/neighbourhoods', { query: { q }, signal })).neighbourhoods;
}

/** Filters the cached list at once. The server caps that list, so its search adds the rest. */
export function useNeighbourhoods(searchText: string): NeighbourhoodSearch {
  const trimmedText = searchText.trim();
  const debouncedText = useDebouncedValue(trimmedText, SEARCH_DELAY_MS);
  const listQuery = useQuery({
    queryKey: queryKeys.neighbourhoods,
    queryFn: ({ signal }) => fetchNeighbourhoods(signal),
  });
  const searchQuery = useQuery({
    queryKey: [...queryKeys.neighbourhoods, debouncedText],
    queryFn: ({ signal }) => fetchNeighbourhoods(signal, debouncedText),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
  });

  const known = [...(listQuery.data ?? []), ...(searchQuery.data ?? [])];
  const distinct = [...new Map(known.map((entry) => [entry.id, entry])).values()];
  return {
    neighbourhoods: listQuery.data && filterNeighbourhoods(distinct, trimmedText),
    isSearching: trimmedText !== debouncedText || searchQuery.isFetching,
    error: listQuery.error,
    refetch: listQuery.refetch,
  };
}
