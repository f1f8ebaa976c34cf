import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast/showToast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useLocation } from '../../contexts/LocationContext';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { Coordinates } from '../../platform/types';

interface MyLocationButtonProps {
  onLocated: (coordinates: Coordinates) => void;
}

export function MyLocationButton({ onLocated }: MyLocationButtonProps): ReactElement {
  const { t } = useTranslation('map');
  const { location } = usePlatformServices();
  const { selectDeviceLocation } = useLocation();
  const styles = useStyles();
  const confirm = useConfirm();
  const [isLocating, setIsLocating] = useState(false);

  async function offerSettings(): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t('location.denied'),
      message: t('location.deniedMessage'),
      confirmLabel: t('location.openSettings'),
    });
    if (shouldOpenSettings) {
      await location.openSettings();
    }
  }

  async function handlePress(): Promise<void> {
    setIsLocating(true);
    const result = await selectDeviceLocation();
    setIsLocating(false);
    if (result.status === 'located') {
      onLocated(result.coordinates);
    } else if (result.status === 'blocked') {
      await offerSettings();
    } else {
      showToast({ type: 'info', title: t(`location.${result.status}`) });
    }
  }

  return (
    <IconButton
      variant="floating"
      icon={faLocationCrosshairs}
      color="primary"
      iconSize={20}
      label={t('location.action')}
      isDisabled={isLocating}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({ button: { borderWidth: 1, borderColor: colors.divider } }),
);
