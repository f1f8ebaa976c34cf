import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../src/platform/types';

/**
 * Renders each marker as a button, and reports the initial and each requested region as visible.
 * Simulate a gesture with `fireEvent(screen.getByTestId('map'), 'regionChange', region)`.
 */
export function FakeMapView({
  ref,
  initialRegion,
  onRegionChange,
  markers = [],
  accessibilityLabel,
}: MapViewProps) {
  const [region, setRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ animateToRegion: (target) => setRegion(target) }), []);

  const reportRegion = useEffectEvent(() => onRegionChange?.(region));
  useEffect(() => reportRegion(), [region]);

  return (
    <View testID="map" aria-label={accessibilityLabel}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
