import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../theme/layout';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface RowListSkeletonProps {
  rowCount?: number;
  hasRank?: boolean;
  leading?: 'tile' | 'avatar';
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a list of RankRow. */
export function RowListSkeleton({
  rowCount = 6,
  hasRank = false,
  leading = 'tile',
  style,
}: RowListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasRank && <Skeleton width={28} height={28} radius={radii.full} />}
          {leading === 'tile' ? (
            <Skeleton width={52} height={52} radius={radii.tile} />
          ) : (
            <Skeleton width={44} height={44} radius={radii.full} />
          )}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '68%' : '54%'} />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  lines: { flex: 1, gap: spacing.sm },
});
