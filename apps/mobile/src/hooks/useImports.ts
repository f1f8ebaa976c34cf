import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import type { PickedFile } from '../platform/types';
import { api } from '../services/api';
import type {
  CreatedResource,
  ImportJob,
  ImportResult,
  ImportSource,
  ImportSummary,
} from '../services/apiTypes';
import { invalidateRankingQueries, queryKeys } from '../services/queryKeys';

/** For requests that read or write a whole job, which has up to 10,000 items. */
export const IMPORT_TIMEOUT_MS = 60_000;
const JOB_POLL_INTERVAL_MS = 500;
const LIST_POLL_INTERVAL_MS = 2_000;

export const importListKey = [...queryKeys.imports, 'list'];

export function getImportJobKey(importId: string): string[] {
  return [...queryKeys.imports, 'job', importId];
}

export type ImportInput = { text: string } | { names: string } | { file: PickedFile };

interface ImportCreation {
  source: ImportSource;
  input: ImportInput;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Polls while any import is parsing. */
export function useImports(): UseQueryResult<ImportSummary[]> {
  const { isSignedIn } = useAuth();
  return useQuery({
    queryKey: importListKey,
    queryFn: async ({ signal }) => (await api.get('/imports', { signal })).imports,
    enabled: isSignedIn,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'parsing') ? LIST_POLL_INTERVAL_MS : false,
  });
}

/** Polls while the job is parsing. */
export function useImportJob(importId: string): UseQueryResult<ImportJob> {
  const { isSignedIn } = useAuth();
  return useQuery({
    queryKey: getImportJobKey(importId),
    queryFn: ({ signal }) =>
      api.get('/imports/{id}', { path: { id: importId }, signal, timeoutMs: IMPORT_TIMEOUT_MS }),
    enabled: isSignedIn,
    refetchInterval: ({ state }) =>
      state.data?.status === 'parsing' ? JOB_POLL_INTERVAL_MS : false,
  });
}

export function useCreateImport(): UseMutationResult<CreatedResource, Error, ImportCreation> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ source, input, onProgress, signal }) =>
      api.upload('/imports', { source, ...input }, { onProgress, signal }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: importListKey }),
  });
}

export function useConfirmImport(): UseMutationResult<ImportResult, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (importId) =>
      api.post('/imports/{id}/confirm', { path: { id: importId }, timeoutMs: IMPORT_TIMEOUT_MS }),
    onSuccess: () => {
      void invalidateRankingQueries(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryKeys.imports });
      void queryClient.invalidateQueries({ queryKey: queryKeys.pendingImportItems });
    },
  });
}

export function useDeleteImport(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (importId) => api.delete('/imports/{id}', { path: { id: importId } }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: importListKey }),
        queryClient.invalidateQueries({ queryKey: queryKeys.pendingImportItems }),
      ]),
  });
}
