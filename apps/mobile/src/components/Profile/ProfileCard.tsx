import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useBadgeTitle } from '../../hooks/useBadgeTitle';
import type { FollowRelation } from '../../hooks/useFollows';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Profile } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { FollowButton } from '../FollowButton';
import { StatRow } from '../StatRow';
import { Text } from '../Text';

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('social');
  const { requireSignIn } = useAuth();
  const navigation = useRootNavigation();
  const getBadgeTitle = useBadgeTitle();
  const isLargeText = useIsLargeText();
  const { user, followerCount } = profile;
  const earnedBadges = profile.badges.filter((badge) => badge.earnedAt);
  const titleBadge = earnedBadges.find((badge) => badge.type !== 'first_ten');

  const openFollowList = (relation: FollowRelation) =>
    requireSignIn(() => navigation.navigate('FollowList', { userId: user.id, relation }));

  return (
    <Card style={styles.card}>
      <View style={[styles.identity, !isLargeText && styles.identityRow]}>
        <Avatar user={user} size={60} />
        <View style={!isLargeText && styles.textsInRow}>
          <Text variant="heading" role="heading">
            {user.nickname}
          </Text>
          {titleBadge && <Text color="secondaryText">{getBadgeTitle(titleBadge)}</Text>}
        </View>
      </View>
      <StatRow
        stats={[
          { value: profile.rankedCount, label: t('profile.ranked') },
          {
            value: followerCount,
            label: t('profile.followers', { count: followerCount }),
            onPress: () => openFollowList('followers'),
          },
          {
            value: profile.followingCount,
            label: t('profile.following'),
            onPress: () => openFollowList('following'),
          },
        ]}
      />
      <FollowButton user={user} isFollowing={profile.isFollowing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { gap: 14 },
  identityRow: { flexDirection: 'row', alignItems: 'center' },
  textsInRow: { flex: 1 },
});
