import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast/showToast';
import { useConfirm } from '../contexts/ConfirmContext';
import { api } from '../services/api';
import type { PostReportReason } from '../services/apiTypes';
import { updateCachedPosts } from '../services/postPages';
import { invalidateRankingQueries } from '../services/queryKeys';
import { useErrorToast } from './useErrorToast';

interface PostReport {
  postId: string;
  reason: PostReportReason;
}

/** Returns a function that deletes the user's own post after a confirmation. */
export function useDeletePost(): (postId: string) => Promise<void> {
  const { t } = useTranslation(['social', 'common']);
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const { mutate } = useMutation({
    mutationFn: (postId: string) => api.delete('/posts/{id}', { path: { id: postId } }),
    onSuccess(_, postId) {
      updateCachedPosts(queryClient, (posts) => posts.filter((post) => post.id !== postId));
      void invalidateRankingQueries(queryClient);
      showToast({ type: 'success', title: t('deletePost.done') });
    },
    onError: (error) => showErrorToast(t('deletePost.failed'), error),
  });

  return async (postId) => {
    const isConfirmed = await confirm({
      title: t('deletePost.title'),
      message: t('deletePost.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(postId);
    }
  };
}

export function useReportPost(): (report: PostReport) => void {
  const { t } = useTranslation('social');
  const showErrorToast = useErrorToast();

  const { mutate } = useMutation({
    mutationFn: ({ postId, reason }: PostReport) =>
      api.post('/posts/{id}/report', { path: { id: postId }, body: { reason } }),
    onSuccess: () =>
      showToast({ type: 'success', title: t('report.done'), message: t('report.doneMessage') }),
    onError: (error) => showErrorToast(t('report.failed'), error),
  });

  return mutate;
}
