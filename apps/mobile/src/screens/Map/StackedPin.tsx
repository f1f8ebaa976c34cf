import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapPin as MapPinView } from '../../components/MapPin';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { MapPin } from '../../services/apiTypes';
import { categoryArtwork } from '../../theme/foodArtwork';
import { radii, spacing } from '../../theme/layout';
import { getMapTier } from '../../utils/mapTier';

interface StackedPinProps {
  bestPin: MapPin;
  pinCount: number;
}

/** A small cluster, drawn as its best pin with the number of the others. */
export const StackedPin = memo(function StackedPin({
  bestPin,
  pinCount,
}: StackedPinProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.bounds}>
      <MapPinView
        artwork={categoryArtwork[bestPin.category]}
        tier={getMapTier(bestPin.neighbourhoodRank)}
      />
      <View style={styles.badge}>
        <Text variant="captionBold" color="onPrimary" allowFontScaling={false}>
          {`+${pinCount - 1}`}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    // Android clips a marker to its bounds, so the padding leaves room for the badge.
    bounds: { paddingHorizontal: spacing.xs },
    badge: {
      position: 'absolute',
      top: 0,
      right: 0,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      borderWidth: 1.5,
      borderColor: colors.card,
      backgroundColor: colors.primary,
    },
  }),
);
