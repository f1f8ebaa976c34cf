import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../contexts/ConfirmContext';
import { useLocation } from '../../contexts/LocationContext';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { Button } from '../Button';
import { showToast } from '../Toast/showToast';

export function DeviceLocationButton({ onLocated }: { onLocated?: () => void }): ReactElement {
  const { t } = useTranslation('home');
  const confirm = useConfirm();
  const { location } = usePlatformServices();
  const { selectDeviceLocation } = useLocation();
  const [isLocating, setIsLocating] = useState(false);

  const offerSettings = async () => {
    const isConfirmed = await confirm({
      title: t('location.denied'),
      message: t('location.blockedMessage'),
      confirmLabel: t('location.openSettings'),
    });
    if (isConfirmed) {
      await location.openSettings();
    }
  };

  const handlePress = async () => {
    setIsLocating(true);
    const { status } = await selectDeviceLocation();
    setIsLocating(false);
    if (status === 'located') {
      onLocated?.();
    } else if (status === 'blocked') {
      await offerSettings();
    } else {
      const title = t(status === 'denied' ? 'location.denied' : 'location.unavailable');
      showToast({ type: 'error', title, message: t('location.unavailableMessage') });
    }
  };

  return (
    <Button
      variant="secondary"
      icon={faLocationCrosshairs}
      label={t('location.use')}
      isLoading={isLocating}
      onPress={() => void handlePress()}
    />
  );
}
