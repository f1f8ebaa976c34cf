import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { Artwork } from '../theme/artwork';
import type { MapTier } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../theme/layout';
import { ArtworkImage } from './ArtworkImage';

const TIER_DIAMETERS: Record<MapTier, number> = { top3: 46, top10: 40, other: 34 };
const SELECTED_DIAMETER = 58;

interface MapPinProps {
  artwork: Artwork;
  tier: MapTier;
  isSelected?: boolean;
}

/** A marker's content, anchored at its centre. Ring colour and size both encode tier. */
export const MapPin = memo(function MapPin({
  artwork,
  tier,
  isSelected = false,
}: MapPinProps): ReactElement {
  const { colors, tierColors } = useTheme();
  const diameter = isSelected ? SELECTED_DIAMETER : TIER_DIAMETERS[tier];

  return (
    <View style={styles.bounds}>
      <View
        style={[
          styles.pin,
          isSelected && styles.selected,
          {
            width: diameter,
            height: diameter,
            borderColor: tierColors[tier],
            backgroundColor: colors.card,
          },
        ]}
      >
        <ArtworkImage artwork={artwork} size={Math.round(diameter * 0.56)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Android clips a marker to its bounds, so the padding leaves room for the shadow.
  bounds: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    boxShadow: shadows.pin,
  },
  selected: { borderWidth: 4 },
});
