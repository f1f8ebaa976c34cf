import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../contexts/AuthContext';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import { api } from '../services/api';
import type { Post } from '../services/apiTypes';
import { updateCachedPosts } from '../services/postPages';
import { useErrorToast } from './useErrorToast';

interface LikeChange {
  postId: string;
  isLiked: boolean;
}

interface PostLike {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
}

function applyLikeChange(post: Post, { postId, isLiked }: LikeChange): Post {
  if (post.id !== postId || post.isLiked === isLiked) {
    return post;
  }
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

/** Shows a pending like at once. Only a confirmed one enters the cache, so a failure needs no rollback. */
export function usePostLike(post: Post): PostLike {
  const { t } = useTranslation('social');
  const { requireSignIn } = useAuth();
  const { haptics } = usePlatformServices();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  const { mutate, isPending, variables } = useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'postLike' },
    mutationFn: ({ postId, isLiked }: LikeChange) =>
      isLiked
        ? api.put('/posts/{id}/like', { path: { id: postId } })
        : api.delete('/posts/{id}/like', { path: { id: postId } }),
    onSuccess: (_, change) =>
      updateCachedPosts(queryClient, (posts) =>
        posts.map((cachedPost) => applyLikeChange(cachedPost, change)),
      ),
    onError: (error) => showErrorToast(t('post.likeFailed'), error),
  });

  const { isLiked, likeCount } = isPending ? applyLikeChange(post, variables) : post;
  const toggleLike = () =>
    requireSignIn(() => {
      haptics.trigger('selection');
      mutate({ postId: post.id, isLiked: !isLiked });
    });

  return { isLiked, likeCount, toggleLike };
}
