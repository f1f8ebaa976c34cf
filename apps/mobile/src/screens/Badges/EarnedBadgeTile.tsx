import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BadgeImage, getBadgeArtwork } from '../../components/BadgeImage';
import { GradientSurface } from '../../components/GradientSurface';
import { PopIn } from '../../components/PopIn';
import { Text } from '../../components/Text';
import { useBadgeTitle } from '../../hooks/useBadgeTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Badge } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';

export function EarnedBadgeTile({ badge }: { badge: Badge }): ReactElement {
  const { formatShortDate } = useFormatters();
  const getBadgeTitle = useBadgeTitle();
  const isLargeText = useIsLargeText();

  return (
    <GradientSurface
      accessible
      tint={getBadgeArtwork(badge).tint}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <PopIn>
        <BadgeImage badge={badge} size={80} />
      </PopIn>
      <Text variant="row" align="center" style={styles.title}>
        {getBadgeTitle(badge)}
      </Text>
      {badge.earnedAt ? (
        <Text variant="caption" color="secondaryText">
          {formatShortDate(badge.earnedAt)}
        </Text>
      ) : null}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, alignItems: 'center', gap: 2, padding: spacing.lg },
  wideTile: { flexBasis: '100%' },
  title: { marginTop: spacing.sm },
});
