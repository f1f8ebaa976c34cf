import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ClusterPin } from '../../components/ClusterPin';
import { MapPin as MapPinView } from '../../components/MapPin';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapMarker, MapRegion } from '../../platform/types';
import type { MapPin } from '../../services/apiTypes';
import { categoryArtwork } from '../../theme/foodArtwork';
import { getMapTier } from '../../utils/mapTier';
import { computeBoundingBox, computeZoom, createRegionAtZoom } from './mapRegion';
import {
  createClusterIndex,
  listClusterPins,
  queryClusterIndex,
  type PinCluster,
} from './pinClusters';
import { StackedPin } from './StackedPin';
import { usePinLabels } from './usePinLabels';

/** The highest zoom that both Apple Maps and Google Maps reach everywhere. */
const MAX_MAP_ZOOM = 19;
/** Up to this size a cluster shows its best pin, so that a few neighbours do not hide it. */
const MAX_STACKED_PIN_COUNT = 6;
const Z_INDEXES = { other: 1, top10: 2, cluster: 3, top3: 4, selected: 5 };

interface MapMarkersOptions {
  pins: MapPin[];
  region: MapRegion | null;
  selectedPin: MapPin | null;
  onSelectPin: (pin: MapPin) => void;
  onZoom: (region: MapRegion) => void;
  /** Called for a cluster that no zoom level can split. */
  onListPins: (pins: MapPin[]) => void;
}

/** Only markers near the visible region exist, so their count depends on the screen size. */
export function useMapMarkers({
  pins,
  region,
  selectedPin,
  onSelectPin,
  onZoom,
  onListPins,
}: MapMarkersOptions): MapMarker[] {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const { formatSubtitle } = usePinLabels();
  const index = useMemo(() => createClusterIndex(pins), [pins]);

  if (region === null) {
    return [];
  }

  function expandCluster(cluster: PinCluster): void {
    const zoom = index.getClusterExpansionZoom(cluster.id);
    if (zoom > MAX_MAP_ZOOM) {
      onListPins(listClusterPins(index, cluster));
    } else {
      onZoom(createRegionAtZoom(cluster.coordinates, zoom, width));
    }
  }

  function createClusterMarker(cluster: PinCluster): MapMarker {
    const {
      coordinates: { lat, lng },
      pinCount,
    } = cluster;
    const bestPin = pinCount <= MAX_STACKED_PIN_COUNT ? listClusterPins(index, cluster)[0] : null;
    return {
      // Unlike `cluster.id`, the position survives a refetch, which avoids a remount.
      id: `cluster:${lat.toFixed(6)},${lng.toFixed(6)}`,
      coordinates: cluster.coordinates,
      content: bestPin ? (
        <StackedPin bestPin={bestPin} pinCount={pinCount} />
      ) : (
        <ClusterPin count={pinCount} />
      ),
      contentKey: `${scheme}:${pinCount}:${bestPin?.id}:${bestPin?.neighbourhoodRank}`,
      accessibilityLabel: t('cluster', { count: pinCount }),
      zIndex: Z_INDEXES[bestPin ? getMapTier(bestPin.neighbourhoodRank) : 'cluster'],
      onPress: () => expandCluster(cluster),
    };
  }

  function createPinMarker(pin: MapPin): MapMarker {
    const tier = getMapTier(pin.neighbourhoodRank);
    const isSelected = pin.id === selectedPin?.id;
    const artwork = categoryArtwork[pin.category];
    return {
      id: pin.id,
      coordinates: { lat: pin.lat, lng: pin.lng },
      content: <MapPinView artwork={artwork} tier={tier} isSelected={isSelected} />,
      contentKey: `${scheme}:${pin.category}:${tier}:${isSelected}`,
      accessibilityLabel: `${pin.name}, ${formatSubtitle(pin)}`,
      zIndex: Z_INDEXES[isSelected ? 'selected' : tier],
      onPress: () => onSelectPin(pin),
    };
  }

  const visible = queryClusterIndex(index, computeBoundingBox(region), computeZoom(region, width));
  // The selected pin stays on the map after zooming out has merged it into a cluster.
  const isSelectionHidden = selectedPin && !visible.pins.some(({ id }) => id === selectedPin.id);
  const singlePins = isSelectionHidden ? [...visible.pins, selectedPin] : visible.pins;
  return [...visible.clusters.map(createClusterMarker), ...singlePins.map(createPinMarker)];
}
