import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DividedRows } from '../../components/DividedRows';
import { ErrorState } from '../../components/ErrorState';
import { GuestState } from '../../components/GuestState';
import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useAuth } from '../../contexts/AuthContext';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/types';
import type { Badge, Profile } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { EarnedBadgeTile } from './EarnedBadgeTile';
import { LockedBadgeRow } from './LockedBadgeRow';

const getBadgeKey = ({ type, neighbourhood, category }: Badge) =>
  `${type}:${neighbourhood?.id ?? category}`;

export function BadgesScreen({ route }: RootScreenProps<'Badges'>): ReactElement {
  const { t } = useTranslation('social');
  const { account } = useAuth();
  const userId = route.params?.userId ?? account?.id;

  return userId ? (
    <UserBadges userId={userId} isOwn={userId === account?.id} />
  ) : (
    <Screen header={<StackHeader title={t('badges.title')} />}>
      <GuestState feature="profile" />
    </Screen>
  );
}

function UserBadges({ userId, isOwn }: { userId: string; isOwn: boolean }) {
  const { t } = useTranslation('social');
  const query = useProfile(userId);
  const nickname = query.data?.user.nickname;
  const title = isOwn || !nickname ? t('badges.title') : t('badges.userTitle', { nickname });

  return (
    <Screen header={<StackHeader title={title} />}>
      <BadgeList query={query} />
    </Screen>
  );
}

function BadgeList({ query }: { query: UseQueryResult<Profile> }) {
  const { t } = useTranslation('social');
  const { data: profile, error, isFetching, refetch } = query;

  if (!profile) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
    ) : (
      <RowListSkeleton style={styles.skeleton} />
    );
  }

  const earnedBadges = profile.badges.filter((badge) => badge.earnedAt);
  const lockedBadges = profile.badges.filter((badge) => !badge.earnedAt);
  const requiredCount = lockedBadges[0]?.requiredCount;

  return (
    // No badge is a control, so the list itself takes the focus of a hardware keyboard.
    <ScreenScrollView tabIndex={0} onRefresh={refetch}>
      {earnedBadges.length > 0 && (
        <SectionHeader title={t('badges.summary', { count: earnedBadges.length })} />
      )}
      <View style={styles.tiles}>
        {earnedBadges.map((badge) => (
          <EarnedBadgeTile key={getBadgeKey(badge)} badge={badge} />
        ))}
      </View>
      {lockedBadges.length > 0 && (
        <SectionHeader
          title={t(earnedBadges.length > 0 ? 'badges.locked' : 'badges.noneEarned')}
          subtitle={t('badges.explanation', { requiredCount })}
        />
      )}
      <DividedRows>
        {lockedBadges.map((badge) => (
          <LockedBadgeRow key={getBadgeKey(badge)} badge={badge} />
        ))}
      </DividedRows>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
