import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from './types';

export function NativeMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const isBottomAnchored = marker.anchor === 'bottom';

  return (
    <Marker
      identifier={marker.id}
      coordinate={{ latitude: marker.coordinates.lat, longitude: marker.coordinates.lng }}
      // Google Maps reads anchor, as a fraction. Apple Maps reads centerOffset, in points.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -contentHeight / 2 : 0 }}
      zIndex={marker.zIndex}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View
        accessible
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        collapsable={false}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
