import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../contexts/AuthContext';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import { useSetFollow } from '../hooks/useFollows';
import type { UserSummary } from '../services/apiTypes';
import { Button } from './Button';

interface FollowButtonProps {
  user: UserSummary;
  isFollowing: boolean;
  size?: 'regular' | 'small';
}

/** Shows a pending change at once. It renders nothing for the signed-in user. */
export function FollowButton({ user, isFollowing, size }: FollowButtonProps): ReactNode {
  const { t } = useTranslation('social');
  const { account, requireSignIn } = useAuth();
  const { haptics } = usePlatformServices();
  const { mutate, isPending, variables } = useSetFollow();
  const isSelected =
    isPending && variables.user.id === user.id ? variables.isFollowing : isFollowing;

  if (user.id === account?.id) {
    return null;
  }

  const toggleFollow = () =>
    requireSignIn(() => {
      haptics.trigger('selection');
      mutate({ user, isFollowing: !isSelected });
    });

  return (
    <Button
      size={size}
      variant={isSelected ? 'secondary' : 'primary'}
      icon={isSelected && size !== 'small' ? faCheck : undefined}
      label={t(isSelected ? 'follow.following' : 'follow.follow')}
      aria-label={t(isSelected ? 'follow.unfollowUser' : 'follow.followUser', {
        nickname: user.nickname,
      })}
      onPress={toggleFollow}
    />
  );
}
