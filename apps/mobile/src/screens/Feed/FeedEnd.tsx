import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { useFollowSuggestions } from '../../hooks/useFollows';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';

/** The footer after the last post, or the empty state, which is compact under suggestions. */
export function FeedEnd({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const { data: suggestions } = useFollowSuggestions();

  if (isEmpty) {
    return (
      <EmptyState
        layout={suggestions?.users.length === 0 ? 'list' : 'compact'}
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
