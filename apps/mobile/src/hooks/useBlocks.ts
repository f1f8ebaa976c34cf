import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast/showToast';
import { useAuth } from '../contexts/AuthContext';
import { useConfirm } from '../contexts/ConfirmContext';
import { api } from '../services/api';
import type { UserSummary } from '../services/apiTypes';
import { updateCachedPosts } from '../services/postPages';
import { invalidateRankingQueries, queryKeys } from '../services/queryKeys';
import { useErrorToast } from './useErrorToast';

/** A block changes lists of people, and the photos and similar-user counts in every list of restaurants. */
function invalidateBlockQueries(queryClient: QueryClient): Promise<void> {
  void invalidateRankingQueries(queryClient);
  void queryClient.invalidateQueries({ queryKey: queryKeys.follows });
  void queryClient.invalidateQueries({ queryKey: queryKeys.followSuggestions });
  return queryClient.invalidateQueries({ queryKey: queryKeys.blockedUsers });
}

export function useBlockedUsers(): UseQueryResult<UserSummary[]> {
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: queryKeys.blockedUsers,
    queryFn: async ({ signal }) => (await api.get('/blocks', { signal })).users,
    enabled: isSignedIn,
  });
}

/** Returns a function that blocks `user` after sign-in and a confirmation, then calls `onBlocked`. */
export function useBlockUser(): (user: UserSummary, onBlocked?: () => void) => void {
  const { t } = useTranslation('social');
  const { requireSignIn } = useAuth();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const { mutate } = useMutation({
    mutationFn: ({ id }: UserSummary) => api.put('/blocks/{id}', { path: { id } }),
    onSuccess(_, { id, nickname }) {
      updateCachedPosts(queryClient, (posts) => posts.filter((post) => post.author.id !== id));
      void invalidateBlockQueries(queryClient);
      showToast({
        type: 'success',
        title: t('block.done', { nickname }),
        message: t('block.doneMessage'),
      });
    },
    onError: (error, { nickname }) => showErrorToast(t('block.failed', { nickname }), error),
  });

  async function confirmBlock(user: UserSummary, onBlocked?: () => void) {
    const isConfirmed = await confirm({
      title: t('block.title', { nickname: user.nickname }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(user, { onSuccess: onBlocked });
    }
  }

  return (user, onBlocked) => requireSignIn(() => void confirmBlock(user, onBlocked));
}

export function useUnblockUser(): UseMutationResult<void, Error, UserSummary> {
  const { t } = useTranslation('social');
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: ({ id }: UserSummary) => api.delete('/blocks/{id}', { path: { id } }),
    async onSuccess(_, { nickname }) {
      await invalidateBlockQueries(queryClient);
      showToast({ type: 'success', title: t('blockedUsers.done', { nickname }) });
    },
    onError: (error, { nickname }) => showErrorToast(t('blockedUsers.failed', { nickname }), error),
  });
}
