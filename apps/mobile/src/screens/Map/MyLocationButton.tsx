import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useDeviceLocationAction } from '../../hooks/useDeviceLocationAction';
import type { Coordinates } from '../../platform/types';

interface MyLocationButtonProps {
  onLocated: (coordinates: Coordinates) => void;
}

export function MyLocationButton({ onLocated }: MyLocationButtonProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { selectDevice, isLocating } = useDeviceLocationAction(onLocated);

  return (
    <IconButton
      variant="floating"
      icon={faLocationCrosshairs}
      color="primary"
      iconSize={20}
      label={t('myLocation')}
      isDisabled={isLocating}
      onPress={selectDevice}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({ button: { borderWidth: 1, borderColor: colors.divider } }),
);
