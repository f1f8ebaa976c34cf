import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkImage } from '../../components/ArtworkImage';
import { CoverPhoto } from '../../components/CoverPhoto';
import { GradientSurface } from '../../components/GradientSurface';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import type { RestaurantSummary } from '../../services/apiTypes';
import { getFoodArtwork } from '../../theme/foodArtwork';
import { spacing } from '../../theme/layout';
import { HEADER_HEIGHT } from './DetailHeader';

/** The part of the hero between the header and the summary card. */
export const HERO_EXPOSED_HEIGHT = 116;
const CARD_OVERLAP = 30;
const ARTWORK_SIZE = 124;

interface DetailHeroProps {
  restaurant: RestaurantSummary;
  scrollOffset: SharedValue<number>;
}

/** A backdrop behind the status bar and the header, which fades as the content scrolls over it. */
export function DetailHero({ restaurant, scrollOffset }: DetailHeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  const artwork = getFoodArtwork(restaurant.category);
  const height = insets.top + HEADER_HEIGHT + HERO_EXPOSED_HEIGHT + CARD_OVERLAP;
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: Math.min(1, Math.max(0, 1 - scrollOffset.get() / HERO_EXPOSED_HEIGHT)) }),
    [scrollOffset],
  );

  return (
    <Animated.View aria-hidden style={[styles.hero, { height }, fadeStyle]}>
      <GradientSurface tint={artwork.tint} style={styles.surface}>
        <ArtworkImage artwork={artwork} size={ARTWORK_SIZE} />
        <CoverPhoto photoUrl={restaurant.photoUrl} />
        {restaurant.photoUrl ? <StatusBarScrim /> : null}
      </GradientSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hero: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  surface: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: CARD_OVERLAP + spacing.sm,
    borderRadius: 0,
  },
});
