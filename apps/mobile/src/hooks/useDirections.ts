import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast/showToast';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import type { DirectionsDestination } from '../platform/types';

/** Returns a function that opens walking directions in a map app, and reports a failure. */
export function useDirections(): (destination: DirectionsDestination) => void {
  const { t } = useTranslation('restaurant');
  const { directions } = usePlatformServices();

  return ({ name, lat, lng }) => {
    directions
      .openDirections({ name, lat, lng })
      .catch(() => showToast({ type: 'error', title: t('directionsFailed') }));
  };
}
