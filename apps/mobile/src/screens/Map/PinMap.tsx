import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CategoryFilter } from '../../components/CategoryFilter';
import { Screen } from '../../components/Screen';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { useLocation } from '../../contexts/LocationContext';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { MapRegion, MapViewHandle } from '../../platform/types';
import type { Category, MapPin } from '../../services/apiTypes';
import { spacing } from '../../theme/layout';
import { createRegion, DEFAULT_REGION } from './mapRegion';
import { MapStatus } from './MapStatus';
import { MyLocationButton } from './MyLocationButton';
import { PinCard } from './PinCard';
import { PinListSheet } from './PinListSheet';
import { SearchEntry } from './SearchEntry';
import { TierLegend } from './TierLegend';
import { useAutomaticCamera } from './useAutomaticCamera';
import { useMapMarkers } from './useMapMarkers';
import { useMapPins } from './useMapPins';

/** A selected pin stays this fraction of the map's height above its centre, clear of the card. */
const SELECTION_OFFSET_FRACTION = 0.05;
/** Keeps the controls clear of the map provider's logo and legal notice. */
const LEGAL_NOTICE_HEIGHT = 32;

export function PinMap(): ReactElement {
  const { t } = useTranslation('map');
  const { map, haptics } = usePlatformServices();
  const { scheme } = useTheme();
  const { origin, permission } = useLocation();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [category, setCategory] = useState<Category>();
  const [selectedPin, setSelectedPin] = useState<MapPin | null>(null);
  const [listedPins, setListedPins] = useState<MapPin[]>([]);
  const [isListOpen, setIsListOpen] = useState(false);
  const query = useMapPins(region, category);

  function moveTo(nextRegion: MapRegion): void {
    mapRef.current?.animateToRegion(nextRegion);
  }

  function selectPin(pin: MapPin): void {
    haptics.trigger('selection');
    setIsListOpen(false);
    setSelectedPin(pin);
    if (region !== null) {
      const maxCentreLat = pin.lat - region.latDelta * SELECTION_OFFSET_FRACTION;
      if (region.lat > maxCentreLat) {
        moveTo(createRegion({ lat: maxCentreLat, lng: pin.lng }, region.lngDelta));
      }
    }
  }

  function selectCategory(nextCategory: Category | undefined): void {
    setCategory(nextCategory);
    setSelectedPin(null);
  }

  function listPins(pins: MapPin[]): void {
    setListedPins(pins);
    setIsListOpen(true);
  }

  useAutomaticCamera(query, moveTo);
  const markers = useMapMarkers({
    pins: query.pins,
    region,
    selectedPin,
    onSelectPin: selectPin,
    onZoom: moveTo,
    onListPins: listPins,
  });

  return (
    <Screen isEdgeToEdge>
      <map.MapView
        ref={mapRef}
        accessibilityLabel={t('label')}
        initialRegion={origin ? createRegion(origin) : DEFAULT_REGION}
        onRegionChange={setRegion}
        onPress={() => setSelectedPin(null)}
        markers={markers}
        showsUserLocation={permission === 'granted'}
        isDark={scheme === 'dark'}
        bottomInset={bottomInset}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarScrim />
      <View style={[styles.topControls, { top: topInset + spacing.sm }]}>
        <SearchEntry />
        <CategoryFilter category={category} onSelect={selectCategory} />
        {region && (
          <MapStatus
            query={query}
            region={region}
            onClearCategory={category && (() => selectCategory(undefined))}
            onMove={moveTo}
          />
        )}
      </View>
      {selectedPin ? (
        <PinCard pin={selectedPin} onClose={() => setSelectedPin(null)} />
      ) : (
        <View style={[styles.bottomControls, { bottom: bottomInset + LEGAL_NOTICE_HEIGHT }]}>
          <TierLegend />
          <MyLocationButton onLocated={(coordinates) => moveTo(createRegion(coordinates))} />
        </View>
      )}
      <PinListSheet
        pins={listedPins}
        isOpen={isListOpen}
        onSelect={selectPin}
        onClose={() => setIsListOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topControls: { position: 'absolute', left: 0, right: 0, gap: 6, pointerEvents: 'box-none' },
  bottomControls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
