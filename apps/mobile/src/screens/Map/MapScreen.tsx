import type { ReactElement } from 'react';
import { usePlatformServices } from '../../contexts/PlatformServicesContext';
import { PinList } from './PinList';
import { PinMap } from './PinMap';

export function MapScreen(): ReactElement {
  return usePlatformServices().map.isAvailable ? <PinMap /> : <PinList />;
}
