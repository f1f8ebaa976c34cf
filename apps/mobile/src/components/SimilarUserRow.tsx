import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../navigation/useRootNavigation';
import type { SimilarUser } from '../services/apiTypes';
import { formatPercentage } from '../utils/percentage';
import { Avatar } from './Avatar';
import { RankRow } from './RankRow';

export function SimilarUserRow({ similarUser }: { similarUser: SimilarUser }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const { user, score, overlap, topRestaurantName } = similarUser;

  return (
    <RankRow
      leading={<Avatar user={user} />}
      title={user.nickname}
      subtitle={topRestaurantName && t('twins.favourite', { restaurant: topRestaurantName })}
      metric={formatPercentage(score)}
      metricCaption={t('twins.sharedCount', { count: overlap })}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}
