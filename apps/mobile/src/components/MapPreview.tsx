import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatformServices } from '../contexts/PlatformServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import type { Coordinates } from '../platform/types';
import type { Category } from '../services/apiTypes';
import { getFoodArtwork } from '../theme/foodArtwork';
import { radii } from '../theme/layout';
import { getMapTier } from '../utils/mapTier';
import { MapPin } from './MapPin';
import { Pressable } from './Pressable';

const PREVIEW_ZOOM = { latDelta: 0.002, lngDelta: 0.005 };

interface MapPreviewProps {
  coordinates: Coordinates;
  category: Category;
  neighbourhoodRank?: number;
  label: string;
  onPress: () => void;
}

/** A small, fixed map with one pin. It renders nothing in a build that has no map. */
export function MapPreview({
  coordinates: { lat, lng },
  category,
  neighbourhoodRank,
  label,
  onPress,
}: MapPreviewProps): ReactNode {
  const { isAvailable, MapView } = usePlatformServices().map;
  const { scheme } = useTheme();
  const tier = getMapTier(neighbourhoodRank);

  if (!isAvailable) {
    return null;
  }

  return (
    <View style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          // initialRegion is read only on mount.
          key={`${lat},${lng}`}
          initialRegion={{ lat, lng, ...PREVIEW_ZOOM }}
          isInteractive={false}
          isDark={scheme === 'dark'}
          markers={[
            {
              id: 'restaurant',
              coordinates: { lat, lng },
              content: <MapPin artwork={getFoodArtwork(category)} tier={tier} />,
              contentKey: `${category}:${tier}`,
              accessibilityLabel: label,
            },
          ]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Pressable aria-label={label} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 128, borderRadius: radii.button, overflow: 'hidden' },
});
