import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowButton } from '../../components/FollowButton';
import { UserRow } from '../../components/UserRow';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { UserListItem } from '../../services/apiTypes';

export function FollowRow({ item }: { item: UserListItem }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const { user, rankedCount, isFollowing } = item;

  return (
    <UserRow
      user={user}
      subtitle={t('follow.rankedCount', { count: rankedCount })}
      action={<FollowButton user={user} isFollowing={isFollowing} size="small" />}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}
