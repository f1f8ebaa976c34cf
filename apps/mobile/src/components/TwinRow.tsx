import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../navigation/useRootNavigation';
import type { Twin } from '../services/apiTypes';
import { formatPercentage } from '../utils/percentage';
import { Avatar } from './Avatar';
import { RankRow } from './RankRow';

export function TwinRow({ twin }: { twin: Twin }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const { user, score, overlap, topRestaurantName } = twin;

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
