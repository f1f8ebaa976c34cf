import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocationAction } from '../../hooks/useDeviceLocationAction';
import { Button } from '../Button';

export function DeviceLocationButton({ onLocated }: { onLocated?: () => void }): ReactElement {
  const { t } = useTranslation('home');
  const { selectDevice, isLocating } = useDeviceLocationAction(onLocated);

  return (
    <Button
      variant="secondary"
      icon={faLocationCrosshairs}
      label={t('location.use')}
      isLoading={isLocating}
      onPress={selectDevice}
    />
  );
}
