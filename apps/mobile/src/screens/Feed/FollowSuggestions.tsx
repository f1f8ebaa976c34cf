import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ErrorState } from '../../components/ErrorState';
import { FollowButton } from '../../components/FollowButton';
import { Pressable } from '../../components/Pressable';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFollowSuggestions } from '../../hooks/useFollows';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { UserListItem } from '../../services/apiTypes';
import { radii, spacing } from '../../theme/layout';

const CARD_WIDTH = 144;

export function FollowSuggestions(): ReactNode {
  const { t } = useTranslation('social');
  const styles = useStyles();
  const { data, error, refetch } = useFollowSuggestions();

  if (data?.users.length === 0) {
    return null;
  }

  if (!data && error) {
    return (
      <ErrorState
        layout="compact"
        title={t('feed.suggestionsFailed')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t('feed.suggestions')} style={styles.header} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
        {data ? (
          <View style={styles.cards}>
            {data.users.map((item) => (
              <SuggestionCard key={item.user.id} {...item} />
            ))}
          </View>
        ) : (
          <SkeletonGroup style={styles.cards}>
            {[0, 1, 2].map((index) => (
              <Skeleton key={index} width={CARD_WIDTH} height={178} radius={radii.card} />
            ))}
          </SkeletonGroup>
        )}
      </ScrollView>
    </View>
  );
}

function SuggestionCard({ user, rankedCount, isFollowing }: UserListItem) {
  const { t } = useTranslation('social');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.card, isLargeText && styles.wideCard]}>
      <Pressable
        onPress={() => navigation.navigate('Profile', { userId: user.id })}
        style={styles.identity}
      >
        <Avatar user={user} size={60} />
        <Text variant="label" align="center" numberOfLines={2} style={styles.nickname}>
          {user.nickname}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {t('follow.rankedCount', { count: rankedCount })}
        </Text>
      </Pressable>
      <FollowButton user={user} isFollowing={isFollowing} size="small" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    header: { marginTop: 0 },
    strip: { marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
    cards: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.gutter },
    card: {
      width: CARD_WIDTH,
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.lg,
      paddingBottom: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    wideCard: { width: 220 },
    identity: { alignItems: 'center' },
    nickname: { alignSelf: 'stretch', marginTop: spacing.sm },
  }),
);
