import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useDeviceLocationAction } from '../../hooks/useDeviceLocationAction';
import type { Coordinates } from '../../platform/types';

interface MyLocationButtonProps {
  onLocated: (coordinates: Coordinates) => void;
}

export function MyLocationButton({ onLocated }: MyLocationButtonProps): ReactElement {
  const { t } = useTranslation('map');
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
    />
  );
}
