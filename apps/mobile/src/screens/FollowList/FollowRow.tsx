import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { FollowButton } from '../../components/FollowButton';
import { RankRow } from '../../components/RankRow';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { UserListItem } from '../../services/apiTypes';

export function FollowRow({ item }: { item: UserListItem }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const { user, rankedCount, isFollowing } = item;

  return (
    <RankRow
      leading={<Avatar user={user} />}
      title={user.nickname}
      subtitle={t('follow.rankedCount', { count: rankedCount })}
      trailing={<FollowButton user={user} isFollowing={isFollowing} size="small" />}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}
