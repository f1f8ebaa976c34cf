import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation } from '../../contexts/LocationContext';
import type { Coordinates } from '../../platform/types';

interface LocateAction {
  locateDevice: () => Promise<void>;
  isLocating: boolean;
  /** Shown in place, since a toast would be hidden behind the modal. */
  failureMessage: string | undefined;
}

export function useLocateAction(onLocated: (coordinates: Coordinates) => void): LocateAction {
  const { t } = useTranslation('restaurant');
  const location = useLocation();
  const [isLocating, setIsLocating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();

  const locateDevice = async () => {
    setIsLocating(true);
    setFailureMessage(undefined);
    const result = await location.locateDevice();
    setIsLocating(false);
    if (result.status === 'located') {
      onLocated(result.coordinates);
    } else {
      setFailureMessage(t(result.status === 'unavailable' ? 'pin.noFix' : 'pin.noPermission'));
    }
  };

  return { locateDevice, isLocating, failureMessage };
}
