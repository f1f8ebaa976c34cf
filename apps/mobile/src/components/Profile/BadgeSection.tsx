import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBadgeTitle } from '../../hooks/useBadgeTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { Badge, Profile } from '../../services/apiTypes';
import { radii, spacing } from '../../theme/layout';
import { BadgeImage } from '../BadgeImage';
import { BadgeProgress } from '../BadgeProgress';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

const PREVIEW_COUNT = 3;

export function BadgeSection({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['social', 'common']);
  const navigation = useRootNavigation();
  const { formatCategory } = useFormatters();
  const getBadgeTitle = useBadgeTitle();
  const isLargeText = useIsLargeText();

  return (
    <>
      <SectionHeader
        title={t('badges.title')}
        action={{
          label: t('common:actions.seeAll'),
          'aria-label': t('badges.seeAll'),
          onPress: () => navigation.navigate('Badges', { userId: profile.user.id }),
        }}
      />
      <View style={[styles.tiles, !isLargeText && styles.tileRow]}>
        {profile.badges.slice(0, PREVIEW_COUNT).map((badge, index) => (
          <Card key={index} padding="none" style={[styles.tile, !isLargeText && styles.tileInRow]}>
            <BadgeImage badge={badge} size={48} />
            <Text variant="captionBold" align="center">
              {badge.category && !badge.earnedAt
                ? formatCategory(badge.category)
                : getBadgeTitle(badge)}
            </Text>
            <BadgeStatus badge={badge} />
          </Card>
        ))}
      </View>
    </>
  );
}

function BadgeStatus({ badge }: { badge: Badge }) {
  const { t } = useTranslation('social');

  if (badge.earnedAt) {
    return (
      <Text variant="caption" color="secondaryText" style={styles.earned}>
        {t('badges.earned')}
      </Text>
    );
  }

  return (
    <View style={styles.progress}>
      <BadgeProgress badge={badge} />
      <Text variant="caption" color="secondaryText" align="center">
        {badge.rankedCount}/{badge.requiredCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 10 },
  tileRow: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.dialog,
  },
  tileInRow: { flex: 1 },
  earned: { marginTop: 'auto' },
  progress: {
    alignSelf: 'stretch',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: 2,
    paddingHorizontal: spacing.md,
  },
});
