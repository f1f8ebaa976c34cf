import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/layout';
import { Skeleton, SkeletonGroup } from '../Skeleton';

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={150} radius={radii.card} />
      <Skeleton width={90} height={20} />
      <View style={styles.row}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={116} radius={radii.dialog} style={styles.tile} />
        ))}
      </View>
      <Skeleton width={120} height={20} />
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.full} />
          <Skeleton width="55%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  tile: { flex: 1 },
});
