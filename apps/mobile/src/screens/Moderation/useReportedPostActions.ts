import { useTranslation } from 'react-i18next';

import { useModerationAction } from '../../hooks/useModeration';
import { api } from '../../services/api';
import type { ReportedPost } from '../../services/apiTypes';

type PostActions = Record<'hide' | 'dismiss' | 'suspend', ReturnType<typeof useModerationAction>>;

export function useReportedPostActions({ postId, author }: ReportedPost): PostActions {
  const { t } = useTranslation('moderation');
  const { nickname } = author;

  const hide = useModerationAction({
    sendRequest: () => api.post('/moderation/posts/{id}/hide', { path: { id: postId } }),
    confirmation: {
      title: t('post.hideTitle'),
      message: t('post.hideMessage'),
      confirmLabel: t('post.hide'),
      isDestructive: true,
    },
    successToast: { title: t('post.hidden') },
  });
  const dismiss = useModerationAction({
    sendRequest: () => api.post('/moderation/posts/{id}/dismiss', { path: { id: postId } }),
    successToast: { title: t('post.dismissed') },
  });
  const suspend = useModerationAction({
    sendRequest: () => api.put('/moderation/suspensions/{id}', { path: { id: author.id } }),
    confirmation: {
      title: t('suspension.title', { nickname }),
      message: t('suspension.message'),
      confirmLabel: t('suspension.confirm'),
      isDestructive: true,
    },
    successToast: {
      title: t('suspension.done', { nickname }),
      message: t('suspension.doneMessage'),
    },
  });

  return { hide, dismiss, suspend };
}
