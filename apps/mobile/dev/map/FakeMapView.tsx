import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { MapRegion, MapViewProps } from '../../src/platform/types';
import { FakeMarker } from './FakeMarker';
import {
  fitCamera,
  getVisibleRegion,
  panCamera,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
  type Size,
} from './projection';
import { StreetBackground } from './StreetBackground';
import { useMapGestures } from './useMapGestures';
import { UserLocationDot } from './UserLocationDot';

/** A movement has ended once the region has been unchanged for this long. */
const REGION_CHANGE_DEBOUNCE_MS = 120;

/** Draws markers at their Web Mercator positions over an invented street plan. */
export function FakeMapView({ ref, initialRegion, style, ...props }: MapViewProps): ReactElement {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState<Size | null>(null);

  useImperativeHandle(ref, () => ({ animateToRegion: (target) => setRegion({ ...target }) }), []);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another measures 0 by 0 in the browser.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View style={style} onLayout={updateSize}>
      {size && <MapSurface {...props} region={region} size={size} onMove={setRegion} />}
    </View>
  );
}

interface MapSurfaceProps extends Omit<MapViewProps, 'ref' | 'initialRegion' | 'style'> {
  region: MapRegion;
  size: Size;
  onMove(updateRegion: (region: MapRegion) => MapRegion): void;
}

function MapSurface({
  region,
  size,
  onMove,
  onRegionChange,
  onPress,
  markers = [],
  showsUserLocation = false,
  isInteractive = true,
  isDark = false,
  accessibilityLabel,
}: MapSurfaceProps): ReactElement {
  const camera = fitCamera(region, size);

  const reportRegion = useEffectEvent(() => onRegionChange?.(getVisibleRegion(camera, size)));
  useEffect(() => {
    const timerId = setTimeout(() => reportRegion(), REGION_CHANGE_DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [region, size]);

  const gestureHandlers = useMapGestures({
    onPan: (offset) =>
      onMove((current) => getVisibleRegion(panCamera(fitCamera(current, size), offset), size)),
    onZoom: (factor, focus) =>
      onMove((current) =>
        getVisibleRegion(zoomCamera(fitCamera(current, size), factor, focus, size), size),
      ),
    onPress: (point) => onPress?.(unprojectFromScreen(point, camera, size)),
  });

  return (
    <div
      role="group"
      aria-label={accessibilityLabel}
      data-testid="map"
      style={{ ...SURFACE_STYLE, pointerEvents: isInteractive ? 'auto' : 'none' }}
      {...gestureHandlers}
    >
      <StreetBackground camera={camera} size={size} isDark={isDark} />
      {showsUserLocation && <UserLocationDot camera={camera} size={size} />}
      {markers.map((marker) => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={projectToScreen(marker.coordinates, camera, size)}
        />
      ))}
    </div>
  );
}

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
