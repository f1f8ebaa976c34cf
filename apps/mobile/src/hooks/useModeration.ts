import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
  type QueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from '../components/ConfirmDialog';
import { showToast } from '../components/Toast/showToast';
import { useAuth } from '../contexts/AuthContext';
import { useConfirm } from '../contexts/ConfirmContext';
import { api } from '../services/api';
import type { MergePreview, MergeRequest, ModerationQueue, Suspension } from '../services/apiTypes';
import { invalidateRankingQueries, queryKeys } from '../services/queryKeys';
import { useErrorToast } from './useErrorToast';

const QUEUE_KEY = [...queryKeys.moderation, 'queue'];
const SUSPENSIONS_KEY = [...queryKeys.moderation, 'suspensions'];

export function useModerationQueue(): UseQueryResult<ModerationQueue> {
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: QUEUE_KEY,
    queryFn: ({ signal }) => api.get('/moderation/queue', { signal }),
    enabled: isSignedIn,
    // Other moderators change the queue too.
    staleTime: 0,
  });
}

export function useSuspensions(): UseQueryResult<Suspension[]> {
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: SUSPENSIONS_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/moderation/suspensions', { signal })).suspensions,
    enabled: isSignedIn,
    staleTime: 0,
  });
}

/** After a swap of the two ids, the previous preview is the placeholder data. */
export function useMergePreview(merge: MergeRequest): UseQueryResult<MergePreview> {
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: [...queryKeys.moderation, 'mergePreview', merge],
    queryFn: ({ signal }) => api.get('/moderation/merge', { query: merge, signal }),
    placeholderData: keepPreviousData,
    enabled: isSignedIn,
    gcTime: 0,
  });
}

/** Resolves once the moderator's own lists are current. The app's other lists refetch in the background. */
async function invalidateModeratedQueries(queryClient: QueryClient): Promise<void> {
  void invalidateRankingQueries(queryClient);
  for (const queryKey of [queryKeys.duplicates, queryKeys.follows, queryKeys.followSuggestions]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  await Promise.all(
    [QUEUE_KEY, SUSPENSIONS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

interface ModerationAction {
  sendRequest: () => Promise<void>;
  /** Without it, the request is sent at once. */
  confirmation?: ConfirmOptions;
  successToast: { title: string; message?: string };
  onSuccess?: () => void;
}

/** Confirms and sends one moderator action, refreshes the lists that it changes and reports the outcome. */
export function useModerationAction({
  sendRequest,
  confirmation,
  successToast,
  onSuccess,
}: ModerationAction): { perform: () => void; isPending: boolean } {
  const { t } = useTranslation('moderation');
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const { mutate, isPending } = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      showToast({ type: 'success', ...successToast });
      return invalidateModeratedQueries(queryClient);
    },
    onError: (error) => showErrorToast(t('failed'), error),
  });

  async function confirmAndSend() {
    if (!confirmation || (await confirm(confirmation))) {
      // A callback passed to mutate does not run if the user has left the screen.
      mutate(undefined, { onSuccess });
    }
  }

  return { perform: () => void confirmAndSend(), isPending };
}
