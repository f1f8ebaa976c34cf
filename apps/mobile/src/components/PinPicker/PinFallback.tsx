import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../platform/types';
import { illustrations } from '../../theme/artwork';
import { EmptyState } from '../EmptyState';
import { useLocateAction } from './useLocateAction';

interface PinFallbackProps {
  canUseCurrentLocation: boolean;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

/** The picker's content in a build that has no map. */
export function PinFallback({
  canUseCurrentLocation,
  onConfirm,
  onClose,
}: PinFallbackProps): ReactElement {
  const { t } = useTranslation(['restaurant', 'common']);
  const { locateDevice, isLocating, failureMessage } = useLocateAction(onConfirm);

  return canUseCurrentLocation ? (
    <EmptyState
      artwork={illustrations.location}
      title={t('pin.areYouThere')}
      message={failureMessage ?? t('pin.useLocationMessage')}
      action={{ label: t('pin.hereNow'), onPress: locateDevice, isLoading: isLocating }}
    />
  ) : (
    <EmptyState
      artwork={illustrations.map}
      title={t('pin.mapUnavailable')}
      message={t('pin.mapUnavailableMessage')}
      secondaryAction={{ label: t('common:actions.back'), onPress: onClose }}
    />
  );
}
