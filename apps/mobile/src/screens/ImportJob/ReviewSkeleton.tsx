import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';

export function ReviewSkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <SkeletonGroup>
        <Skeleton width="100%" height={120} radius={radii.card} />
      </SkeletonGroup>
      <RowListSkeleton rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
