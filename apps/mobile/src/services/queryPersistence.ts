import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { chunkedStorage } from './chunkedStorage';
import { queryKeys } from './queryKeys';
import { logStorageFailure } from './storage';

/** Increment when the shape of a persisted response changes incompatibly. */
const CACHE_VERSION = 1;

/** Only these exact keys are persisted, so the cache holds a fixed number of entries. */
export const PERSISTED_QUERY_KEYS = [
  queryKeys.visits,
  queryKeys.favourites,
  queryKeys.dishes,
  queryKeys.neighbourhoods,
  [...queryKeys.snapshot, 'home'],
  [...queryKeys.snapshot, 'map'],
];

const PERSISTED_QUERY_HASHES = new Set(PERSISTED_QUERY_KEYS.map(hashKey));

/** Unlike the library's default, keeps the data of a query whose latest refetch failed. */
function shouldDehydrateQuery(query: Query): boolean {
  return PERSISTED_QUERY_HASHES.has(query.queryHash) && query.state.data !== undefined;
}

/** Stores each query as a stale success, so that a restart refetches it and shows no old error. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export interface QueryPersistence {
  /** Loads the stored cache if it belongs to `userId`, and discards it otherwise. */
  restore(userId: string | null): Promise<void>;
  /** Replaces the stored cache with the current one, as belonging to `userId`. */
  save(userId: string | null): void;
}

export function createQueryPersistence(queryClient: QueryClient): QueryPersistence {
  const persister = createAsyncStoragePersister({
    storage: chunkedStorage,
    key: 'matjjang.cache',
    serialize: serializeClient,
  });

  function createOptions(userId: string | null): PersistQueryClientOptions {
    return {
      queryClient,
      persister,
      buster: `${CACHE_VERSION}:${userId ?? 'guest'}`,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    };
  }

  return {
    async restore(userId) {
      await persistQueryClientRestore(createOptions(userId)).catch(logStorageFailure);
    },
    save(userId) {
      persistQueryClientSave(createOptions(userId)).catch(logStorageFailure);
    },
  };
}

/** Calls `listener` when a persisted query gets new data. Returns a function that unsubscribes. */
export function subscribeToPersistedData(
  queryClient: QueryClient,
  listener: () => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      shouldDehydrateQuery(event.query)
    ) {
      listener();
    }
  });
}
