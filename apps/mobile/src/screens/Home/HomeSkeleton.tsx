import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';
import { CARD_WIDTH } from './RecommendationCard';

const CHIP_WIDTHS = [132, 100, 104];

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radii.full} />
        ))}
      </View>
      <Skeleton width={150} height={20} style={styles.heading} />
      <Skeleton height={228} radius={radii.card} />
      <Skeleton width={96} height={20} style={styles.heading} />
      <View style={styles.cards}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width={CARD_WIDTH} height={200} radius={radii.card} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  chips: { flexDirection: 'row', gap: spacing.sm },
  heading: { marginTop: 19, marginBottom: spacing.md },
  cards: { flexDirection: 'row', gap: spacing.md },
});
