import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../contexts/LocationContext';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../navigation/useBottomInset';
import type { Coordinates, MapRegion, MapViewHandle } from '../../platform/types';
import { spacing } from '../../theme/layout';
import { computeDistanceMeters } from '../../utils/distance';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useLocateAction } from './useLocateAction';

const STREET_ZOOM = { latDelta: 0.004, lngDelta: 0.004 };
const SEOUL_REGION: MapRegion = { lat: 37.5665, lng: 126.978, latDelta: 0.2, lngDelta: 0.2 };
/** About 3 km across. In a wider view, the pin cannot single out a building. */
const MAX_PRECISE_LNG_DELTA = 0.03;
const MIN_MOVEMENT_METERS = 3;
const PIN_SIZE = 44;

interface PinMapProps {
  initialCenter: Coordinates | null | undefined;
  isInitialCenterApproximate: boolean;
  canUseCurrentLocation: boolean;
  onConfirm: (coordinates: Coordinates) => void;
}

export function PinMap({
  initialCenter,
  isInitialCenterApproximate,
  canUseCurrentLocation,
  onConfirm,
}: PinMapProps): ReactElement {
  const { t } = useTranslation('restaurant');
  const { MapView } = usePlatformServices().map;
  const { scheme } = useTheme();
  const { origin, permission } = useLocation();
  const bottomInset = useBottomInset();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => {
    const center = initialCenter ?? origin;
    return center ? { lat: center.lat, lng: center.lng, ...STREET_ZOOM } : SEOUL_REGION;
  });
  const [region, setRegion] = useState(initialRegion);
  const { locateDevice, isLocating, failureMessage } = useLocateAction((coordinates) =>
    mapRef.current?.animateToRegion({ ...coordinates, ...STREET_ZOOM }),
  );

  const isPrecise = region.lngDelta <= MAX_PRECISE_LNG_DELTA;
  const isStartAcceptable = initialCenter
    ? !isInitialCenterApproximate
    : canUseCurrentLocation && origin?.source === 'device';
  const hasMoved = computeDistanceMeters(initialRegion, region) >= MIN_MOVEMENT_METERS;

  return (
    <>
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          onRegionChange={setRegion}
          onPress={(coordinates) => mapRef.current?.animateToRegion({ ...region, ...coordinates })}
          showsUserLocation={permission === 'granted'}
          isDark={scheme === 'dark'}
          accessibilityLabel={t('pin.mapLabel')}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.pin}>
          <Icon icon={faLocationDot} size={PIN_SIZE} color="error" />
        </View>
        {canUseCurrentLocation && (
          <IconButton
            icon={faLocationCrosshairs}
            label={t('pin.myLocation')}
            variant="floating"
            color="primary"
            isDisabled={isLocating}
            onPress={locateDevice}
            style={styles.locateButton}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
        <Text color={failureMessage ? 'error' : 'secondaryText'} align="center" aria-live="polite">
          {failureMessage ?? t(isPrecise ? 'pin.hint' : 'pin.zoomHint')}
        </Text>
        <Button
          label={t('pin.confirm')}
          isDisabled={!isPrecise || !(isStartAcceptable || hasMoved)}
          onPress={() => onConfirm({ lat: region.lat, lng: region.lng })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The padding raises the icon so that its tip lies on the map's centre.
  pin: { paddingBottom: PIN_SIZE, pointerEvents: 'none' },
  locateButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.lg },
  footer: { gap: spacing.md, padding: spacing.gutter },
});
