import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { NextPageFooter } from '../../components/NextPageFooter';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAuth } from '../../contexts/AuthContext';
import { useFollowList, type FollowRelation } from '../../hooks/useFollows';
import { useProfile } from '../../hooks/useProfile';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RootScreenProps } from '../../navigation/types';
import { useBottomInset } from '../../navigation/useBottomInset';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { illustrations } from '../../theme/artwork';
import { spacing } from '../../theme/layout';
import { loadNextPage } from '../../utils/pagination';
import { FollowRow } from './FollowRow';

const RELATIONS: FollowRelation[] = ['followers', 'following'];

export function FollowListScreen({
  navigation,
  route,
}: RootScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation('social');
  const { isSignedIn } = useAuth();
  const { userId, relation } = route.params;
  const { data: profile } = useProfile(userId);

  return (
    <Screen header={<StackHeader title={profile?.user.nickname} />}>
      <UnderlineTabs
        tabs={RELATIONS.map((value) => ({ value, label: t(`followList.${value}.tab`) }))}
        selectedValue={relation}
        onSelect={(value) => navigation.setParams({ relation: value })}
      />
      {isSignedIn ? (
        <FollowList key={relation} userId={userId} relation={relation} />
      ) : (
        <GuestState feature="profile" />
      )}
    </Screen>
  );
}

function FollowList({ userId, relation }: { userId: string; relation: FollowRelation }) {
  const { t } = useTranslation('social');
  const navigation = useRootNavigation();
  const isOwnList = useAuth().account?.id === userId;
  const query = useFollowList(userId, relation);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomInset() + spacing.lg;

  if (!query.data) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
    ) : (
      <RowListSkeleton leading="avatar" style={styles.gutter} />
    );
  }

  if (query.data.length === 0) {
    const actions = {
      followers: { label: t('twins.rankRestaurant'), onPress: () => navigation.navigate('Search') },
      following: { label: t('followList.openTwins'), onPress: () => navigation.navigate('Twins') },
    };
    return (
      <EmptyState
        artwork={illustrations.people}
        title={t(`followList.${relation}.emptyTitle`)}
        message={isOwnList ? t(`followList.${relation}.emptyMessage`) : undefined}
        action={isOwnList ? actions[relation] : undefined}
      />
    );
  }

  return (
    <FlashList
      data={query.data}
      renderItem={({ item }) => <FollowRow item={item} />}
      keyExtractor={(item) => item.user.id}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ ...styles.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.gutter } });
