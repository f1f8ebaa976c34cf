import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';

export function FeedSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.post}>
          <View style={styles.author}>
            <Skeleton width={40} height={40} radius={radii.full} />
            <Skeleton width="40%" />
          </View>
          <Skeleton height={112} radius={radii.card} />
          <Skeleton width="80%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  post: { gap: spacing.md, paddingTop: 14, paddingBottom: spacing.xl },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
