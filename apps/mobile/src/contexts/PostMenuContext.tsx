import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBullhorn } from '@fortawesome/free-solid-svg-icons/faBullhorn';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFaceAngry } from '@fortawesome/free-solid-svg-icons/faFaceAngry';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUserLock } from '@fortawesome/free-solid-svg-icons/faUserLock';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../components/Sheet/ActionSheet';
import { useBlockUser } from '../hooks/useBlocks';
import { useDeletePost, useReportPost } from '../hooks/usePostActions';
import type { Post } from '../services/apiTypes';
import { joinMetadata } from '../utils/joinMetadata';
import { useAuth } from './AuthContext';

const REPORT_REASONS = [
  { reason: 'spam', icon: faBullhorn },
  { reason: 'offensive', icon: faFaceAngry },
  { reason: 'privacy', icon: faUserLock },
  { reason: 'other', icon: faEllipsis },
] as const;

const PostMenuContext = createContext<((post: Post) => void) | null>(null);

/** Holds one menu for all the PostCards inside it, because a list recycles its cards. */
export function PostMenuProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('social');
  const { account, requireSignIn } = useAuth();
  const blockUser = useBlockUser();
  const deletePost = useDeletePost();
  const reportPost = useReportPost();
  const [selectedPost, setSelectedPost] = useState<Post>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);

  const openMenu = useCallback((post: Post) => {
    setSelectedPost(post);
    setIsMenuOpen(true);
  }, []);

  function listMenuActions({ id, author }: Post): SheetAction[] {
    if (author.id === account?.id) {
      return [
        {
          label: t('deletePost.action'),
          icon: faTrash,
          isDestructive: true,
          onPress: () => void deletePost(id),
        },
      ];
    }
    return [
      { label: t('report.action'), icon: faFlag, onPress: () => setIsReportOpen(true) },
      {
        label: t('block.action', { nickname: author.nickname }),
        icon: faBan,
        isDestructive: true,
        onPress: () => blockUser(author),
      },
    ];
  }

  function listReportActions({ id }: Post): SheetAction[] {
    return REPORT_REASONS.map(({ reason, icon }) => ({
      label: t(`report.reasons.${reason}`),
      icon,
      onPress: () => requireSignIn(() => reportPost({ postId: id, reason })),
    }));
  }

  return (
    <PostMenuContext value={openMenu}>
      {children}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('post.menu')}
        subtitle={joinMetadata(selectedPost?.author.nickname, selectedPost?.restaurant.name)}
        actions={selectedPost ? listMenuActions(selectedPost) : []}
      />
      <ActionSheet
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
        title={t('report.title')}
        subtitle={t('report.subtitle')}
        actions={selectedPost ? listReportActions(selectedPost) : []}
      />
    </PostMenuContext>
  );
}

export function useOpenPostMenu(): (post: Post) => void {
  const openMenu = useContext(PostMenuContext);
  if (openMenu === null) {
    throw new Error('useOpenPostMenu requires a PostMenuProvider ancestor');
  }
  return openMenu;
}
