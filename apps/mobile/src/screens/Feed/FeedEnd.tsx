import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';

/** Follows the last post, or stands in for the posts of an empty feed. */
export function FeedEnd({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();

  if (isEmpty) {
    return (
      <EmptyState
        layout="list"
        artwork={illustrations.feed}
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
        action={{ label: t('twins.rankRestaurant'), onPress: () => navigation.navigate('Search') }}
      />
    );
  }

  return (
    <>
      <Divider />
      <EmptyState layout="compact" artwork={illustrations.success} title={t('feed.end')} />
    </>
  );
}
