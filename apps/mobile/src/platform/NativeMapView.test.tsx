import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Text } from 'react-native';
import { describeOnPlatform } from '../../test/describeOnPlatform';
import { MapPin } from '../components/MapPin';
import { categoryArtwork } from '../theme/foodArtwork';
import { NativeMapView } from './NativeMapView';
import type { MapMarker, MapViewHandle } from './types';

const mockNativeMap = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() };
const mockNativeMarker = { redraw: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return <View testID="native-map" {...props} />;
  }
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeMarker);
    return <View testID="native-marker" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker };
});

const INITIAL_REGION = { lat: 37, lng: 127, latDelta: 1, lngDelta: 1 };
const TARGET_REGION = { lat: 35, lng: 129, latDelta: 1, lngDelta: 2 };
const NATIVE_TARGET_REGION = { latitude: 35, longitude: 129, latitudeDelta: 1, longitudeDelta: 2 };
const MARKER: MapMarker = {
  id: 'marker',
  coordinates: { lat: 37, lng: 127 },
  content: <Text>1</Text>,
  accessibilityLabel: 'Golmok Kalguksu',
};

async function emitMapEvent(eventName: string, event?: object) {
  await act(async () => screen.getByTestId('native-map').props[eventName](event));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNativeMap.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 36, longitude: 126.5 },
    northEast: { latitude: 38, longitude: 127.5 },
  });
});

it('reports the region after a movement', async () => {
  const onRegionChange = jest.fn();
  render(<NativeMapView initialRegion={INITIAL_REGION} onRegionChange={onRegionChange} />);

  await emitMapEvent('onRegionChangeComplete', NATIVE_TARGET_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(TARGET_REGION);
});

it('animates to a region once the map is ready', async () => {
  const ref = createRef<MapViewHandle>();
  render(<NativeMapView ref={ref} initialRegion={INITIAL_REGION} />);
  await emitMapEvent('onMapReady');

  ref.current.animateToRegion(TARGET_REGION, 200);

  expect(mockNativeMap.animateToRegion).toHaveBeenCalledWith(NATIVE_TARGET_REGION, 200);
});

it('defers a movement that was requested before the map was ready', async () => {
  const ref = createRef<MapViewHandle>();
  render(<NativeMapView ref={ref} initialRegion={INITIAL_REGION} />);

  ref.current.animateToRegion(TARGET_REGION);
  await emitMapEvent('onMapReady');

  expect(mockNativeMap.animateToRegion.mock.calls).toEqual([[NATIVE_TARGET_REGION, 0]]);
});

it('reports the coordinates of a press on the map, but not of a press on a marker', async () => {
  const onPress = jest.fn();
  const coordinate = { latitude: 37.2, longitude: 127.3 };
  render(<NativeMapView initialRegion={INITIAL_REGION} onPress={onPress} />);

  await emitMapEvent('onPress', { nativeEvent: { coordinate, action: 'marker-press' } });
  await emitMapEvent('onPress', { nativeEvent: { coordinate } });

  expect(onPress.mock.calls).toEqual([[{ lat: 37.2, lng: 127.3 }]]);
});

it('exposes a pressable marker as a labelled button', () => {
  const onPress = jest.fn();
  render(<NativeMapView initialRegion={INITIAL_REGION} markers={[{ ...MARKER, onPress }]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Golmok Kalguksu' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('puts the bottom edge of a bottom-anchored marker on its coordinates', () => {
  const markers = [{ ...MARKER, anchor: 'bottom' }];
  render(<NativeMapView initialRegion={INITIAL_REGION} markers={markers} />);

  fireEvent(screen.getByLabelText('Golmok Kalguksu'), 'layout', {
    nativeEvent: { layout: { height: 48 } },
  });

  expect(screen.getByTestId('native-marker').props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -24 },
  });
});

it('passes touches through when it is not interactive', () => {
  render(<NativeMapView initialRegion={INITIAL_REGION} isInteractive={false} />);

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});

describeOnPlatform('ios', () => {
  it('reports the visible region when the map becomes ready', async () => {
    const onRegionChange = jest.fn();
    render(<NativeMapView initialRegion={INITIAL_REGION} onRegionChange={onRegionChange} />);

    await emitMapEvent('onMapReady');

    expect(onRegionChange).toHaveBeenCalledWith({ lat: 37, lng: 127, latDelta: 2, lngDelta: 1 });
  });
});

describeOnPlatform('android', () => {
  it('redraws a marker once its artwork has loaded', () => {
    const content = <MapPin artwork={categoryArtwork.noodles} tier="top3" />;
    render(<NativeMapView initialRegion={INITIAL_REGION} markers={[{ ...MARKER, content }]} />);

    screen.UNSAFE_getByType(Image).props.onLoad();

    expect(mockNativeMarker.redraw).toHaveBeenCalledTimes(1);
  });

  it('recreates the map at its last region when the theme changes', async () => {
    render(<NativeMapView initialRegion={INITIAL_REGION} />);
    await emitMapEvent('onRegionChangeComplete', NATIVE_TARGET_REGION);

    screen.rerender(<NativeMapView initialRegion={INITIAL_REGION} isDark />);

    expect(screen.getByTestId('native-map').props).toMatchObject({
      initialRegion: NATIVE_TARGET_REGION,
      userInterfaceStyle: 'dark',
    });
  });
});
