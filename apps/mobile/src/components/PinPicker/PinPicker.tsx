import type { ReactElement } from 'react';

import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import type { Coordinates } from '../../platform/types';
import { FullScreenModal, type FullScreenModalProps } from '../FullScreenModal';
import { PinFallback } from './PinFallback';
import { PinMap } from './PinMap';

interface PinPickerProps extends FullScreenModalProps {
  /** The default is the user's position. */
  initialCenter?: Coordinates | null;
  /** With true, the map must move before the pin can be confirmed. */
  isInitialCenterApproximate?: boolean;
  /** Whether the phone's location may serve as the pin. */
  canUseCurrentLocation: boolean;
  /** Does not close the picker. */
  onConfirm: (coordinates: Coordinates) => void;
}

/** A full-screen map that moves under a fixed pin. */
export function PinPicker({
  initialCenter,
  isInitialCenterApproximate = false,
  canUseCurrentLocation,
  onConfirm,
  ...modalProps
}: PinPickerProps): ReactElement {
  const { map } = usePlatformServices();
  const contentProps = { canUseCurrentLocation, onConfirm };

  return (
    <FullScreenModal {...modalProps}>
      {map.isAvailable ? (
        <PinMap
          initialCenter={initialCenter}
          isInitialCenterApproximate={isInitialCenterApproximate}
          {...contentProps}
        />
      ) : (
        <PinFallback onClose={modalProps.onClose} {...contentProps} />
      )}
    </FullScreenModal>
  );
}
