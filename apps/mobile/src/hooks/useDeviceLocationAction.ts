import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast/showToast';
import { useConfirm } from '../contexts/ConfirmContext';
import { useLocation } from '../contexts/LocationContext';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import type { Coordinates } from '../platform/types';

interface DeviceLocationAction {
  selectDevice: () => void;
  isLocating: boolean;
}

/** Makes the device the origin. A failure is explained, and a blocked permission offers Settings. */
export function useDeviceLocationAction(
  onLocated?: (coordinates: Coordinates) => void,
): DeviceLocationAction {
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

  const selectDevice = async () => {
    setIsLocating(true);
    const result = await selectDeviceLocation();
    setIsLocating(false);
    if (result.status === 'located') {
      onLocated?.(result.coordinates);
    } else if (result.status === 'blocked') {
      await offerSettings();
    } else {
      const title = t(`location.${result.status}`);
      showToast({ type: 'error', title, message: t('location.unavailableMessage') });
    }
  };

  return { selectDevice: () => void selectDevice(), isLocating };
}
