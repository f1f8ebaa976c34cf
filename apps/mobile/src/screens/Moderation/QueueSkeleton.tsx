import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { radii, spacing } from '../../theme/layout';

const CARD_KEYS = [0, 1, 2];

export function QueueSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.cards}>
      {CARD_KEYS.map((key) => (
        <Card key={key} style={styles.card}>
          <Skeleton width={96} height={22} radius={radii.full} />
          <View style={styles.row}>
            <Skeleton width={44} height={44} radius={radii.full} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
          <Skeleton width="90%" height={14} />
          <ButtonRow>
            <Skeleton width="100%" height={36} radius={radii.full} />
            <Skeleton width="100%" height={36} radius={radii.full} />
          </ButtonRow>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, gap: spacing.lg, padding: spacing.gutter, overflow: 'hidden' },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
