import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';
import { MarkerRedrawContext } from '../contexts/MarkerRedrawContext';
import type { MapMarker } from './types';

export function NativeMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const markerRef = useRef<MarkerHandle>(null);
  const redrawMarker = useCallback(() => markerRef.current?.redraw(), []);
  const isBottomAnchored = marker.anchor === 'bottom';

  return (
    <Marker
      ref={markerRef}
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
        <MarkerRedrawContext value={Platform.OS === 'android' ? redrawMarker : undefined}>
          {marker.content}
        </MarkerRedrawContext>
      </View>
    </Marker>
  );
}
