import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { Artwork } from '../theme/artwork';
import { spacing } from '../theme/layout';
import { ArtworkTile } from './ArtworkTile';
import { Card } from './Card';
import { PopIn } from './PopIn';
import { ScreenScrollView } from './ScreenScrollView';
import { StatRow, type Stat } from './StatRow';
import { Text } from './Text';

interface OutcomeSummaryProps extends PropsWithChildren {
  artwork: Artwork;
  title: string;
  message: string;
  /** A stat whose value is 0 is omitted. */
  stats: Stat[];
}

/** The last page of a batch operation, with its counts. A direct child of `Screen`. */
export function OutcomeSummary({
  artwork,
  title,
  message,
  stats,
  children,
}: OutcomeSummaryProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const nonZeroStats = stats.filter(({ value }) => value !== 0);

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <PopIn style={styles.artwork}>
        <ArtworkTile artwork={artwork} shape="circle" size={isShortWindow ? 88 : 144} />
      </PopIn>
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {nonZeroStats.length > 0 && (
        <Card>
          <StatRow stats={nonZeroStats} />
        </Card>
      )}
      {children}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
  artwork: { alignSelf: 'center' },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
