import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';

export function TwinsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={140} height={20} />
      <View style={styles.row}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} width={160} height={190} radius={radii.card} />
        ))}
      </View>
      <Skeleton width={180} height={20} />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.full} />
          <Skeleton width="55%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.lg, padding: spacing.gutter, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
