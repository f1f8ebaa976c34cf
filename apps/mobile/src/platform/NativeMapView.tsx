import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import {
  convertFromBoundingBox,
  convertFromNativeRegion,
  convertToNativeRegion,
} from './mapRegion';
import { NativeMapMarker } from './NativeMapMarker';
import type { MapMarker, MapRegion, MapViewProps } from './types';

const DEFAULT_ANIMATION_DURATION_MS = 350;

/** Google Maps' equivalent of `showsPointsOfInterests={false}`. */
const GOOGLE_MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

const IS_ANDROID = Platform.OS === 'android';

export function NativeMapView({ style, ...props }: MapViewProps): ReactElement {
  const lastRegionRef = useRef(props.initialRegion);

  function handleRegionChange(region: MapRegion): void {
    lastRegionRef.current = region;
    props.onRegionChange?.(region);
  }

  return (
    <View style={[style, props.isInteractive === false && styles.nonInteractive]}>
      <MapInstance
        {...props}
        // Android reads userInterfaceStyle only on creation, so a theme change remounts the map.
        key={IS_ANDROID && props.isDark ? 'dark' : 'default'}
        initialRegion={lastRegionRef.current}
        onRegionChange={handleRegionChange}
      />
    </View>
  );
}

function getMarkerKey(marker: MapMarker): string {
  return IS_ANDROID ? `${marker.id}:${marker.contentKey ?? ''}` : marker.id;
}

function MapInstance({
  ref,
  initialRegion,
  onRegionChange,
  onPress,
  markers = [],
  showsUserLocation = false,
  isInteractive = true,
  isDark = false,
  bottomInset = 0,
  accessibilityLabel,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const pendingRegionRef = useRef<MapRegion | null>(null);
  const [nativeInitialRegion] = useState(() => convertToNativeRegion(initialRegion));

  function animateToRegion(region: MapRegion, durationMs = DEFAULT_ANIMATION_DURATION_MS): void {
    // The native map ignores camera commands until it is ready.
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(convertToNativeRegion(region), durationMs);
    } else {
      pendingRegionRef.current = region;
    }
  }
  useImperativeHandle(ref, () => ({ animateToRegion }), []);

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingRegionRef.current) {
      animateToRegion(pendingRegionRef.current, 0);
      pendingRegionRef.current = null;
    } else if (!IS_ANDROID) {
      // Apple Maps emits no onRegionChangeComplete for the initial region.
      mapRef.current
        ?.getMapBoundaries()
        .then(convertFromBoundingBox, () => initialRegion)
        .then(onRegionChange);
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={nativeInitialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      customMapStyle={GOOGLE_MAP_STYLE}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsUserLocation={showsUserLocation}
      onMapReady={handleMapReady}
      onPress={handlePress}
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
    >
      {markers.map((marker) => (
        <NativeMapMarker key={getMarkerKey(marker)} marker={marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
