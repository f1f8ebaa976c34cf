import { keepPreviousData, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isNetworkFailure } from '../services/apiError';
import { queryKeys, type SnapshotName } from '../services/queryKeys';
import { useIsOffline } from './useIsOffline';

interface SnapshotQueryOptions<Data> {
  snapshotName: SnapshotName;
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
  enabled?: boolean;
  refetchInterval?: number;
  /** Pass false for a filtered result, which should not replace the snapshot. */
  shouldSaveSnapshot?: boolean;
  /** Returns the snapshot whenever `queryKey` has no data, and not only while offline. */
  shouldShowSnapshotWhileLoading?: boolean;
}

export interface SnapshotQuery<Data> {
  /** The result for `queryKey`, the previous key's while it loads, or the snapshot. */
  data: Data | undefined;
  /** True when `data` is the snapshot, which may have been fetched with other parameters. */
  isSnapshot: boolean;
  isPlaceholderData: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/**
 * A query whose latest result is persisted as one snapshot, whatever its key was. The snapshot is
 * returned when the current key has no data and the server is unreachable.
 */
export function useSnapshotQuery<Data>({
  snapshotName,
  shouldSaveSnapshot = true,
  shouldShowSnapshotWhileLoading = false,
  ...options
}: SnapshotQueryOptions<Data>): SnapshotQuery<Data> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = useQuery<Data>({ ...options, placeholderData: keepPreviousData });
  const { data, dataUpdatedAt, isPlaceholderData, isFetching, error, refetch } = query;

  useEffect(() => {
    if (shouldSaveSnapshot && data !== undefined && !isPlaceholderData) {
      queryClient.setQueryData([...queryKeys.snapshot, snapshotName], data, {
        updatedAt: dataUpdatedAt,
      });
    }
  }, [queryClient, snapshotName, shouldSaveSnapshot, data, dataUpdatedAt, isPlaceholderData]);

  const snapshot =
    data === undefined && (shouldShowSnapshotWhileLoading || isOffline || isNetworkFailure(error))
      ? queryClient.getQueryData<Data>([...queryKeys.snapshot, snapshotName])
      : undefined;

  return {
    data: data ?? snapshot,
    isSnapshot: snapshot !== undefined,
    isPlaceholderData,
    isFetching,
    error,
    refetch,
  };
}
