import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={96} height={96} radius={radii.full} />
      <Skeleton width="100%" height={134} radius={radii.card} />
      <Skeleton width="100%" height={36} radius={radii.button} />
      <Skeleton width="100%" height={128} radius={radii.button} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
