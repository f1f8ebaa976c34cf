import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FollowRow } from '../../components/FollowRow';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { SectionHeader } from '../../components/SectionHeader';
import { useFollowSuggestions } from '../../hooks/useFollows';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';

/** Follows the last post, or stands alone in an empty feed, and suggests people to follow. */
export function FeedEnd({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();

  return (
    <View>
      {isEmpty ? (
        <Card padding="rows">
          <EmptyState
            layout="compact"
            artwork={illustrations.feed}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{
              label: t('twins.rankRestaurant'),
              onPress: () => navigation.navigate('Search'),
            }}
          />
        </Card>
      ) : (
        <>
          <Divider />
          <EmptyState layout="compact" artwork={illustrations.success} title={t('feed.end')} />
        </>
      )}
      <FollowSuggestions />
    </View>
  );
}

function FollowSuggestions() {
  const { t } = useTranslation('social');
  const { data, error, refetch } = useFollowSuggestions();

  if (!data) {
    return error ? (
      <ErrorState layout="compact" error={error} onRetry={refetch} />
    ) : (
      <RowListSkeleton rowCount={3} leading="avatar" />
    );
  }

  if (data.users.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('feed.suggestions')} />
      <DividedRows>
        {data.users.map((item) => (
          <FollowRow key={item.user.id} item={item} />
        ))}
      </DividedRows>
    </>
  );
}
