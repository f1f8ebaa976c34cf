import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { RankRow } from '../../components/RankRow';
import { RestaurantArtwork } from '../../components/RestaurantArtwork';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useRestaurantSubtitle } from '../../hooks/useRestaurantSubtitle';
import { radii, spacing } from '../../theme/layout';
import type { RankedVisit } from '../../utils/personalRanking';

const ROW_COUNT = 3;
const SLIDE_DELAY_MS = 200;
const SLIDE_DISTANCE = 120;

interface AdjacentRowsProps {
  visit: RankedVisit;
  rankedVisits: RankedVisit[];
}

/** The visit between its neighbours, or with the nearest two at either end of the ranking. */
export function AdjacentRows({ visit, rankedVisits }: AdjacentRowsProps): ReactElement {
  const styles = useStyles();
  const getSubtitle = useRestaurantSubtitle();
  const previousIndex = visit.position - 2;
  const startIndex = Math.max(0, Math.min(previousIndex, rankedVisits.length - ROW_COUNT));

  function renderRow({ id, position, restaurant, dishIds }: RankedVisit) {
    const row = (
      <RankRow
        key={id}
        rank={position}
        leading={
          <RestaurantArtwork
            category={restaurant.category}
            dishId={dishIds[0]}
            photoUrl={restaurant.photoUrl}
            size={46}
          />
        }
        title={restaurant.name}
        subtitle={getSubtitle(restaurant)}
        style={[styles.row, id === visit.id && styles.highlightedRow]}
      />
    );
    return id === visit.id ? <SlideIn key={id}>{row}</SlideIn> : row;
  }

  return (
    <Card padding="none" style={styles.card}>
      {rankedVisits.slice(startIndex, startIndex + ROW_COUNT).map(renderRow)}
    </Card>
  );
}

/** Reanimated skips the spring under reduced motion. */
function SlideIn({ children }: PropsWithChildren) {
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{ translateX: (1 - progress.get()) * SLIDE_DISTANCE }],
    }),
    [progress],
  );
  useEffect(() => {
    progress.set(withDelay(SLIDE_DELAY_MS, withSpring(1, { duration: 450, dampingRatio: 0.8 })));
  }, [progress]);
  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { padding: spacing.sm, overflow: 'hidden' },
    row: { paddingHorizontal: spacing.md },
    highlightedRow: { borderRadius: radii.tile, backgroundColor: colors.primarySurface },
  }),
);
